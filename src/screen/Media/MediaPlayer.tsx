import {useState, type ReactNode} from 'react';
import {usePlatform} from '../../hooks/usePlatform';
import type {PlaybackOptions} from '../../platform/mediaPorts';
import {AudioPlayer} from './AudioPlayer';
import {PlayerViewport} from './PlayerViewport';

interface MediaPlayerProps {
  isAudio: boolean;
  /** A new value is the same content elsewhere, as after an upload, so playback keeps its position. */
  uri: string;
  shouldAutoplay: boolean;
  renderError(retryPlayback: () => void): ReactNode;
}

export function MediaPlayer({
  isAudio,
  uri,
  shouldAutoplay,
  renderError,
}: MediaPlayerProps) {
  const {VideoView} = usePlatform().media;
  const [state, setState] = useState({
    positionSeconds: 0,
    isPlaying: shouldAutoplay,
  });
  const [failedUri, setFailedUri] = useState<string>();
  if (failedUri === uri) {
    return renderError(() => setFailedUri(undefined));
  }
  const options: PlaybackOptions = {
    uri,
    initialState: state,
    onStateChange: change =>
      setState(previousState => ({...previousState, ...change})),
    onError: () => setFailedUri(uri),
  };
  return isAudio ? (
    <AudioPlayer key={uri} {...options} />
  ) : (
    <PlayerViewport>
      <VideoView key={uri} {...options} />
    </PlayerViewport>
  );
}
