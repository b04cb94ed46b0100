import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {showErrorToast} from '../../components/overlay/toast';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useAttachmentService} from '../../hooks/useAttachments';
import {usePlatform} from '../../hooks/usePlatform';
import {spacing} from '../../utils/metrics';
import {getUploadStatus} from './attachmentLabels';

interface UploadStatusProps {
  upload: NonNullable<DeviceAttachment['upload']>;
}

export function UploadStatus({upload}: UploadStatusProps) {
  const service = useAttachmentService();
  const platform = usePlatform();
  const isRefused = upload.refusal !== null;

  async function saveCopy() {
    const file = await service.content.loadQueuedFile(upload);
    if (file) {
      await platform.saveFile(file);
    }
  }

  return (
    <View style={styles.status}>
      <View style={styles.message}>
        <Text
          role="status"
          variant="small"
          color={isRefused ? 'destructive' : 'textSecondary'}>
          {getUploadStatus(upload)}
        </Text>
        {upload.progress !== undefined && (
          <ProgressBar label="Upload progress" progress={upload.progress} />
        )}
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="text"
            label={isRefused ? 'Discard' : 'Cancel'}
            onPress={() =>
              service.cancelUpload(upload.id).catch(showErrorToast)
            }
          />
          {isRefused && (
            <>
              <Button
                variant="text"
                label="Save a copy"
                onPress={() => saveCopy().catch(showErrorToast)}
              />
              <Button
                variant="tinted"
                label="Retry"
                onPress={() =>
                  service
                    .retryUploads(upload.attachmentId)
                    .catch(showErrorToast)
                }
              />
            </>
          )}
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  message: {flexGrow: 1, flexBasis: 160, gap: spacing.xs},
  actions: {flexShrink: 1},
});
