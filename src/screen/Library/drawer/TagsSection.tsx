import {useMemo, useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {NavigationRow} from '../../../components/NavigationRow';
import {listSpaceTags} from '../../../components/notes/tags';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import {SectionLabel} from '../../../components/SectionLabel';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getTagMenuActions} from '../actions/tagActions';
import {useActionContext} from '../actions/useActionContext';
import {useLibraryParams} from '../libraryRoute';
import {useLibraryNotes} from '../useLibraryNotes';
import {SectionHint} from './SectionHint';

const COLLAPSED_TAG_COUNT = 5;

export function TagsSection() {
  const context = useActionContext();
  const {spaceId} = useCurrentSpace();
  const selectedTag = useLibraryParams(({tag}) => tag);
  const notes = useLibraryNotes();
  const tags = useMemo(() => listSpaceTags(notes, spaceId), [notes, spaceId]);
  const [isExpanded, setIsExpanded] = useState(false);

  function openTagMenu(tag: string, event: GestureResponderEvent) {
    const actions = getTagMenuActions(context, {type: 'tag', spaceId, tag});
    if (actions.length > 0) {
      openActionMenu({title: `#${tag}`, actions}, event);
    }
  }

  return (
    <>
      <SectionLabel>Tags</SectionLabel>
      {tags.length === 0 && <SectionHint>No tags yet</SectionHint>}
      {tags
        .filter(
          (tag, index) =>
            isExpanded || index < COLLAPSED_TAG_COUNT || tag === selectedTag,
        )
        .map(tag => (
          <NavigationRow
            key={tag}
            label={tag}
            icon="tag-outline"
            isSelected={tag === selectedTag}
            onPress={() =>
              context.navigation.navigate('Library', {spaceId, tag})
            }
            onContextMenu={event => openTagMenu(tag, event)}
          />
        ))}
      {tags.length > COLLAPSED_TAG_COUNT && (
        <NavigationRow
          label={isExpanded ? 'Fewer tags' : `All ${tags.length} tags`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
