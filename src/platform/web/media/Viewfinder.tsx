import {useEffect, useRef, useState, type CSSProperties} from 'react';
import {Banner} from '../../../components/Banner';
import {fixedColors} from '../../../utils/colors';
import {radii} from '../../../utils/metrics';

interface ViewfinderProps {
  /** A change restarts the camera. */
  constraints: MediaStreamConstraints;
  onReady?(video: HTMLVideoElement): void;
}

export function Viewfinder({constraints, onReady}: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const request = navigator.mediaDevices
      .getUserMedia(constraints)
      .catch(() => setHasFailed(true));
    void request.then(stream => {
      if (stream && videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () =>
      void request.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
  }, [constraints]);

  return hasFailed ? (
    <Banner
      tone="warning"
      message="The camera didn’t start. Close other apps that use it and try again."
    />
  ) : (
    <video
      ref={videoRef}
      aria-label="Viewfinder"
      autoPlay
      muted
      playsInline
      onPlaying={event => onReady?.(event.currentTarget)}
      style={viewfinderStyle}
    />
  );
}

const viewfinderStyle: CSSProperties = {
  width: '100%',
  minHeight: 180,
  maxHeight: '50vh',
  borderRadius: radii.inset,
  backgroundColor: fixedColors.header,
};
