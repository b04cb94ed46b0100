import {getAttachmentIds} from '@inkleaf/model/projections';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {spacing} from '../../../utils/metrics';
import {formatCount} from '../../../utils/textFormats';
import {useNote} from '../../Note/NoteContext';
import {useSessionValue} from '../../Note/useSessionValue';
import {useNoteAttachments} from './useNoteAttachments';

/** Points to the attachments that never had a block, such as those uploaded through the API. */
export function FilesBanner() {
  const {route, session} = useNote();
  // The server sets `removedAt` only some seconds after a block is deleted.
  const [onceReferencedIds, setOnceReferencedIds] = useState<
    ReadonlySet<string>
  >(new Set());
  const attachments = useNoteAttachments().filter(
    ({id, removedAt, upload}) =>
      !removedAt && !upload && !onceReferencedIds.has(id),
  );
  const [firstAttachment] = attachments;
  // Without such an attachment, edits cause no render.
  const blocks = useSessionValue(
    session,
    'view',
    () => firstAttachment && session.getView().blocks,
  );
  if (!firstAttachment || !blocks) {
    return null;
  }
  const referencedIds = new Set(getAttachmentIds(blocks));
  if (attachments.some(({id}) => referencedIds.has(id))) {
    setOnceReferencedIds(new Set([...onceReferencedIds, ...referencedIds]));
  }
  return (
    <Banner
      tone="neutral"
      icon="paperclip"
      message={`Attached: ${attachments.length === 1 ? firstAttachment.fileName : formatCount(attachments.length, 'file')}`}
      action={{label: 'Show', onPress: () => route.setParams({panel: 'files'})}}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: spacing.xs},
});
