import {useMemo, useState} from 'react';
import {NavigationRow} from '../../../components/NavigationRow';
import {listSpaceTags} from '../../../components/notes/tags';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useLibraryParams} from '../libraryRoute';
import {useLibraryNotes} from '../useLibraryNotes';
import {SectionHint} from './SectionHint';

const COLLAPSED_TAG_COUNT = 5;

export function TagsSection() {
  const {navigate} = useAppNavigation();
  const {spaceId} = useCurrentSpace();
  const selectedTag = useLibraryParams(({tag}) => tag);
  const notes = useLibraryNotes();
  const tags = useMemo(() => listSpaceTags(notes, spaceId), [notes, spaceId]);
  const [isExpanded, setIsExpanded] = useState(false);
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
            onPress={() => navigate('Library', {spaceId, tag})}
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
