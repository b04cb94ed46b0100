import type {NoteSummary} from '@inkleaf/model/entities';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {Sheet} from '../../components/overlay/Sheet';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useEntities} from '../../hooks/useEntities';
import {compareNames} from '../../utils/comparators';
import {spacing} from '../../utils/metrics';
import {copyNote} from '../Library/actions/noteActions';
import type {ActionContext, NewNoteTarget} from '../Library/extensions';
import {BUILT_IN_TEMPLATES, createTemplateContent} from './builtInTemplates';

interface TemplateSheetProps extends NewNoteTarget {
  context: ActionContext;
  onClose(): void;
}

function TemplateSheet({
  location,
  openNote,
  context,
  onClose,
}: TemplateSheetProps) {
  const spaceTemplates = useEntities('notes')
    .filter(
      note =>
        note.isTemplate &&
        note.spaceId === location.spaceId &&
        note.deletedAt === null &&
        !note.encrypted,
    )
    .sort((first, second) => compareNames(first.title, second.title));

  function openCreatedNote(creation: Promise<NoteSummary>) {
    onClose();
    creation.then(note => openNote(note.id), showErrorToast);
  }

  return (
    <Sheet title="New from template" onClose={onClose}>
      {BUILT_IN_TEMPLATES.map(template => (
        <ListRow
          key={template.name}
          icon={template.icon}
          title={template.name}
          subtitle={Object.keys(template.sections).join(' · ')}
          onPress={() =>
            openCreatedNote(
              context.client.createNote({
                ...location,
                ...createTemplateContent(template),
              }),
            )
          }
        />
      ))}
      <Text role="heading" variant="label" style={styles.heading}>
        This space’s templates
      </Text>
      {spaceTemplates.map(note => (
        <ListRow
          key={note.id}
          icon="file-star-outline"
          title={getNoteTitle(note)}
          subtitle={note.excerpt}
          onPress={() => openCreatedNote(copyNote(context, note.id, location))}
        />
      ))}
      {spaceTemplates.length === 0 && (
        <Text variant="small" color="textSecondary">
          Choose “Use as template” in any note’s menu to add it here.
        </Text>
      )}
    </Sheet>
  );
}

export function openTemplateSheet(
  target: NewNoteTarget,
  context: ActionContext,
): void {
  presentOverlay(close => (
    <TemplateSheet {...target} context={context} onClose={close} />
  ));
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.md, marginBottom: spacing.xs},
});
