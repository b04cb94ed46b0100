import type {Space} from '@inkleaf/model/entities';
import {NavigationRow} from '../../../components/NavigationRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useEntities} from '../../../hooks/useEntities';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../../utils/spaces';
import {useLibraryParams} from '../libraryRoute';
import {useSharedNoteIds} from '../useLibraryNotes';
import {SectionHint} from './SectionHint';

export function SpacesSection() {
  const {navigate} = useAppNavigation();
  const {spaceId, selectSpace} = useCurrentSpace();
  const isSpaceListed =
    useLibraryParams(({view, tag}) => !view && !tag) ?? false;
  const view = useLibraryParams(params => params.view);
  const spaces = sortSpaces(useEntities('spaces'));
  const hasSharedNotes = useSharedNoteIds().size > 0;

  const renderSpaces = (type: Space['type']) =>
    spaces
      .filter(space => space.type === type)
      .map(space => (
        <NavigationRow
          key={space.id}
          label={getSpaceLabel(space)}
          icon={getSpaceIcon(space)}
          isSelected={space.id === spaceId && isSpaceListed}
          onPress={() => {
            selectSpace(space.id);
            navigate('Library', {spaceId: space.id});
          }}
        />
      ));

  return (
    <>
      {renderSpaces('personal')}
      {hasSharedNotes && (
        <NavigationRow
          label="Shared with me"
          icon="account-arrow-left-outline"
          isSelected={view === 'shared'}
          onPress={() => navigate('Library', {view: 'shared'})}
        />
      )}
      <SectionLabel>Groups</SectionLabel>
      {spaces.some(space => space.type === 'group') ? (
        renderSpaces('group')
      ) : (
        <SectionHint>No groups yet</SectionHint>
      )}
    </>
  );
}
