import {isOnServer} from '@inkleaf/sync/files/mergeAttachments';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ScreenLayout} from '../../../components/layout/ScreenLayout';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {useEntity} from '../../../hooks/useEntity';
import {useLayout} from '../../../hooks/useLayout';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {spacing} from '../../../utils/metrics';
import {getFileSummary} from '../attachmentLabels';
import {canReplaceAttachment} from '../canReplaceAttachment';
import {FileBadge} from '../FileBadge';
import {UploadStatus} from '../UploadStatus';
import {PreviewPane} from './PreviewPane';
import {useFileExport, usePrefetch, useReplaceFile} from './useFileActions';
import {VersionsSheet} from './VersionsSheet';

interface AttachmentViewerProps {
  attachment: DeviceAttachment;
}

export function AttachmentViewer({attachment}: AttachmentViewerProps) {
  const {isWide} = useLayout();
  const marginBottom = useBottomInset();
  const note = useEntity('notes', attachment.noteId);
  const canEdit = useSyncValue('memberships', client =>
    canReplaceAttachment(client, attachment),
  );
  const [isVersionsOpen, setIsVersionsOpen] = useState(false);
  const {openExternally, saveCopy, downloadProgress} =
    useFileExport(attachment);
  const replaceFile = useReplaceFile(attachment);
  usePrefetch(attachment);

  const buttonStyle = !isWide && styles.fill;
  const buttons = (
    <View style={styles.row}>
      {canEdit && (
        <Button
          variant="secondary"
          label="Replace"
          icon="file-replace-outline"
          onPress={replaceFile}
          style={buttonStyle}
        />
      )}
      <Button
        label="Open in…"
        icon="open-in-new"
        onPress={openExternally}
        style={buttonStyle}
      />
    </View>
  );
  const headerActions = (
    <>
      {isOnServer(attachment) && (
        <IconButton
          icon="history"
          label="Versions"
          onPress={() => setIsVersionsOpen(true)}
        />
      )}
      <IconButton
        icon="tray-arrow-down"
        label="Save a copy"
        onPress={saveCopy}
      />
    </>
  );
  return (
    <ScreenLayout
      title={attachment.fileName}
      actions={headerActions}
      isScrollable={false}>
      <Card style={[styles.card, {marginBottom}]}>
        <View style={styles.row}>
          <FileBadge kind={attachment.kind} />
          <View style={styles.fill}>
            <Text variant="label">{getFileSummary(attachment)}</Text>
            {note && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                In {getNoteTitle(note)}
              </Text>
            )}
          </View>
          {isWide && buttons}
        </View>
        {attachment.upload && <UploadStatus upload={attachment.upload} />}
        {downloadProgress !== undefined && (
          <ProgressBar label="Download progress" progress={downloadProgress} />
        )}
        <PreviewPane key={attachment.version} attachment={attachment} />
        {!isWide && buttons}
      </Card>
      {isVersionsOpen && (
        <VersionsSheet
          attachment={attachment}
          canEdit={canEdit}
          onClose={() => setIsVersionsOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: spacing.md, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gutter},
  fill: {flex: 1},
});
