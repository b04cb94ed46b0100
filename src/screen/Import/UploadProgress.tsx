import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import type {ImportUpload} from './useImportUpload';

export function UploadProgress({file, progress, controller}: ImportUpload) {
  return (
    <View>
      <ListRow
        icon="cloud-upload-outline"
        title={file.fileName}
        subtitle={`Sending, ${Math.floor(progress * 100)}% of ${formatByteSize(file.sizeBytes)}`}
        trailing={
          <Button
            variant="text"
            label="Cancel"
            onPress={() => controller.abort()}
          />
        }
      />
      <ProgressBar label={`Sending ${file.fileName}`} progress={progress} />
    </View>
  );
}
