import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {AudioOptions, AudioPlayback} from '../../mediaPorts';

/** react-native-sound emits no progress events. */
const POLL_INTERVAL_MS = 250;

export function loadAudio({
  uri,
  initialState,
  onStateChange,
  onDurationChange,
  onError,
}: AudioOptions): AudioPlayback {
  let isPlaying = false;
  let isReleased = false;
  let rate = 1;
  let pollIntervalId: ReturnType<typeof setInterval> | undefined;

  function reportIsPlaying(value: boolean) {
    isPlaying = value;
    onStateChange({isPlaying});
    clearInterval(pollIntervalId);
    if (isPlaying) {
      pollIntervalId = setInterval(
        () =>
          sound.getCurrentTime(positionSeconds =>
            onStateChange({positionSeconds}),
          ),
        POLL_INTERVAL_MS,
      );
    }
  }

  function handleEnd(isSuccess: boolean) {
    reportIsPlaying(false);
    if (isSuccess) {
      onStateChange({positionSeconds: 0});
    } else {
      onError();
    }
  }

  function setIsPlaying(shouldPlay: boolean) {
    if (shouldPlay) {
      sound.play(handleEnd).setSpeed(rate);
    } else {
      sound.pause();
    }
    reportIsPlaying(shouldPlay);
  }

  if (Platform.OS === 'ios') {
    // The default category is muted by the silent switch.
    Sound.setCategory('Playback');
  }
  const sound: Sound = new Sound(uri, '', error => {
    if (isReleased) {
      // `release` does nothing before the sound has loaded.
      sound.release();
    } else if (error) {
      onError();
    } else {
      onDurationChange(Math.max(sound.getDuration(), 0));
      sound.setCurrentTime(initialState.positionSeconds);
      setIsPlaying(initialState.isPlaying);
    }
  });

  return {
    setIsPlaying,
    seekTo: positionSeconds => sound.setCurrentTime(positionSeconds),
    setRate(value) {
      rate = value;
      // On Android, setting the speed starts a paused player.
      if (isPlaying) {
        sound.setSpeed(rate);
      }
    },
    release() {
      isReleased = true;
      clearInterval(pollIntervalId);
      sound.release();
    },
  };
}
