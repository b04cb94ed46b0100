import type {NoteSummary} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {isNoteActionAllowed} from '../../components/notes/noteAccess';
import {showToast} from '../../components/overlay/toast';
import type {AppFeature} from '../../core/AppFeature';
import {TemplateBadge} from './TemplateBadge';

async function toggleTemplate(
  client: SyncClient,
  {id, isTemplate}: NoteSummary,
) {
  await client.updateNote(id, {isTemplate: !isTemplate});
  showToast({
    type: 'success',
    message: isTemplate
      ? 'Removed from templates'
      : 'Added to this space’s templates',
  });
}

export const templatesFeature: AppFeature = {
  library: {
    RowBadge: TemplateBadge,
    getNewNoteActions: (target, context) => [
      {
        label: 'New from template',
        icon: 'file-star-outline',
        async onPress() {
          const {openTemplateSheet} = await import('./TemplateSheet');
          openTemplateSheet(target, context);
        },
      },
    ],
    getNoteActions: (note, {client}) =>
      (note.isTemplate || !note.encrypted) &&
      isNoteActionAllowed(client, note, 'move')
        ? [
            {
              label: note.isTemplate
                ? 'Remove from templates'
                : 'Use as template',
              icon: 'file-star-outline',
              onPress: () => toggleTemplate(client, note),
            },
          ]
        : [],
  },
};
