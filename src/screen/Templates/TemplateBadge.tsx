import type {NoteSummary} from '@inkleaf/model/entities';
import {Icon} from '../../components/Icon';

export function TemplateBadge({note}: {note: NoteSummary}) {
  return (
    note.isTemplate && (
      <Icon
        name="file-star-outline"
        label="Template"
        size={16}
        color="textSecondary"
      />
    )
  );
}
