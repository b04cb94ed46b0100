import type {LocalFile} from '@inkleaf/sync/files/ports';
import {format} from 'date-fns';
import {useEffect, useRef, useState, type CSSProperties} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/overlay/Dialog';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {fixedColors} from '../../utils/colors';
import {radii} from '../../utils/metrics';
import {createLocalFile} from './fileSystem';

interface CameraDialogProps {
  onClose(files: LocalFile[]): void;
}

const JPEG_QUALITY = 0.9;
const CAMERA_CONSTRAINTS = {
  video: {facingMode: 'environment', width: {ideal: 2560}},
};

function captureFrame(
  video: HTMLVideoElement,
  onCapture: (files: LocalFile[]) => void,
) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const fileName = `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
  canvas.toBlob(
    blob =>
      onCapture(
        blob
          ? [createLocalFile(new File([blob], fileName, {type: blob.type}))]
          : [],
      ),
    'image/jpeg',
    JPEG_QUALITY,
  );
}

function CameraDialog({onClose}: CameraDialogProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );

  useEffect(() => {
    const request = navigator.mediaDevices
      .getUserMedia(CAMERA_CONSTRAINTS)
      .catch(() => setStatus('failed'));
    void request.then(stream => {
      if (stream && videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () =>
      void request.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
  }, []);

  return (
    <Dialog title="Camera" onClose={() => onClose([])}>
      {status === 'failed' ? (
        <Banner
          tone="warning"
          message="The camera didn’t start. Close other apps that use it and try again."
        />
      ) : (
        <>
          <video
            ref={videoRef}
            aria-label="Viewfinder"
            autoPlay
            muted
            playsInline
            onPlaying={() => setStatus('ready')}
            style={viewfinderStyle}
          />
          <Button
            label="Take photo"
            icon="camera-outline"
            isPending={status === 'starting'}
            onPress={() =>
              videoRef.current && captureFrame(videoRef.current, onClose)
            }
          />
        </>
      )}
    </Dialog>
  );
}

export function openCameraDialog(): Promise<LocalFile[]> {
  return new Promise(resolve =>
    presentOverlay(close => (
      <CameraDialog
        onClose={files => {
          close();
          resolve(files);
        }}
      />
    )),
  );
}

const viewfinderStyle: CSSProperties = {
  width: '100%',
  minHeight: 180,
  maxHeight: '55vh',
  borderRadius: radii.inset,
  backgroundColor: fixedColors.header,
};
