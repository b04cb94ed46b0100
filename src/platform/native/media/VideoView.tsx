import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {PlaybackOptions} from '../../mediaPorts';

export function VideoView({
  uri,
  initialState,
  onStateChange,
  onError,
}: PlaybackOptions) {
  // The native controls own playback, and a changed `source` would reload the video.
  const [{positionSeconds, isPlaying}] = useState(initialState);
  return (
    <Video
      source={{uri, startPosition: Math.round(positionSeconds * 1000)}}
      paused={!isPlaying}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={event => onStateChange({positionSeconds: event.currentTime})}
      onPlaybackStateChanged={event =>
        onStateChange({isPlaying: event.isPlaying})
      }
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
