import type {
  AudioOptions,
  AudioPlayback,
  PlaybackOptions,
} from '../../mediaPorts';

/** Loads `uri` into `element`, and returns a function that stops playback and the download. */
export function attachSource(
  element: HTMLMediaElement,
  {uri, initialState, onStateChange, onError}: PlaybackOptions,
): () => void {
  const controller = new AbortController();
  const {signal} = controller;
  const reportState = () =>
    onStateChange({
      positionSeconds: element.currentTime,
      isPlaying: !element.paused,
    });
  for (const type of ['play', 'pause', 'timeupdate']) {
    element.addEventListener(type, reportState, {signal});
  }
  element.addEventListener('error', onError, {signal});
  element.autoplay = initialState.isPlaying;
  element.preload = 'metadata';
  element.src = uri;
  element.currentTime = initialState.positionSeconds;
  return () => {
    controller.abort();
    element.removeAttribute('src');
    element.load();
  };
}

export function loadAudio(options: AudioOptions): AudioPlayback {
  const audio = new Audio();
  audio.ondurationchange = () =>
    options.onDurationChange(
      Number.isFinite(audio.duration) ? audio.duration : 0,
    );
  return {
    // `play` rejects when `pause` interrupts it; the `error` event reports real failures.
    setIsPlaying: isPlaying =>
      isPlaying ? void audio.play().catch(() => {}) : audio.pause(),
    seekTo(positionSeconds) {
      audio.currentTime = positionSeconds;
    },
    setRate(rate) {
      audio.playbackRate = rate;
    },
    release: attachSource(audio, options),
  };
}
