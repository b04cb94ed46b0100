import {isDocumentKind} from '@inkleaf/model/attachmentProtocol';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {View} from 'react-native';
import {createThemedStyles} from '../../../core/theme';
import {radii} from '../../../utils/metrics';
import {AttachmentPlayer} from '../../Media/AttachmentPlayer';
import {DocumentPreview} from './DocumentPreview';
import {ImagePreview} from './ImagePreview';
import {NoPreview} from './PreviewMessage';

interface PreviewPaneProps {
  attachment: DeviceAttachment;
}

function Preview({attachment}: PreviewPaneProps) {
  if (attachment.kind === 'image') {
    return <ImagePreview attachment={attachment} />;
  }
  if (attachment.kind === 'audio' || attachment.kind === 'video') {
    return <AttachmentPlayer attachment={attachment} isInViewer />;
  }
  return isDocumentKind(attachment.kind) ? (
    <DocumentPreview attachment={attachment} />
  ) : (
    <NoPreview cause="This type of file has no preview." />
  );
}

export function PreviewPane({attachment}: PreviewPaneProps) {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <Preview attachment={attachment} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pane: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.inset,
    backgroundColor: colors.page,
  },
}));
