import {IconButton} from '../../../components/IconButton';
import {confirmDiscard} from '../../../components/media/openRecorder';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import {usePlatform} from '../../../hooks/usePlatform';
import type {AudioRecorder} from './AudioRecorder';
import {saveRecording} from './recordedFiles';

interface StopMenuButtonProps {
  recorder: AudioRecorder;
}

/** Offers the ways to end a recording without adding it to its note. */
export function StopMenuButton({recorder}: StopMenuButtonProps) {
  const platform = usePlatform();

  async function saveToDevice() {
    for (const file of await recorder.stopRecording()) {
      await saveRecording(platform, file);
    }
  }

  async function discardRecording() {
    if (await confirmDiscard()) {
      for (const {uri} of await recorder.stopRecording()) {
        await platform.fileSystem.releaseFile(uri);
      }
    }
  }

  return (
    <IconButton
      icon="dots-vertical"
      label="Recording actions"
      size={20}
      onPress={event =>
        openActionMenu(
          {
            title: 'Recording',
            actions: [
              {
                label: 'Stop and save to device',
                icon: 'tray-arrow-down',
                onPress: saveToDevice,
              },
              {
                label: 'Discard',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: discardRecording,
              },
            ],
          },
          event,
        )
      }
    />
  );
}
