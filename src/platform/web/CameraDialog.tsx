import type {LocalFile} from '@inkleaf/sync/files/ports';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {createCaptureFileName} from '../../components/media/mediaFormats';
import {Dialog} from '../../components/overlay/Dialog';
import {requestOverlayResult} from '../../components/overlay/requestOverlayResult';
import {createLocalFile} from './fileSystem';
import {Viewfinder} from './media/Viewfinder';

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
  const fileName = createCaptureFileName('Photo', 'jpg');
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
  const [video, setVideo] = useState<HTMLVideoElement>();
  return (
    <Dialog
      footer={
        <ButtonRow>
          <Button
            label="Take photo"
            icon="camera-outline"
            disabled={!video}
            onPress={() => video && captureFrame(video, onClose)}
          />
        </ButtonRow>
      }
      title="Camera"
      onClose={() => onClose([])}>
      <Viewfinder constraints={CAMERA_CONSTRAINTS} onReady={setVideo} />
    </Dialog>
  );
}

export function openCameraDialog(): Promise<LocalFile[]> {
  return requestOverlayResult<LocalFile[]>(closeWith => (
    <CameraDialog onClose={closeWith} />
  ));
}
