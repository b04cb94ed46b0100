import {useEffect, useEffectEvent, useRef, type CSSProperties} from 'react';
import type {PlaybackOptions} from '../../mediaPorts';
import {attachSource} from './mediaElements';

export function VideoView(options: PlaybackOptions) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const loadVideo = useEffectEvent(() =>
    videoRef.current ? attachSource(videoRef.current, options) : undefined,
  );
  useEffect(() => loadVideo(), [options.uri]);
  return (
    <video
      ref={videoRef}
      aria-label="Video"
      controls
      playsInline
      style={videoStyle}
    />
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
