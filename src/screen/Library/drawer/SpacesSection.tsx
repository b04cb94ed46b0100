import {NavigationRow} from '../../../components/NavigationRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useEntities} from '../../../hooks/useEntities';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../../utils/spaces';
import {LocationDropTarget} from '../drag/LocationDropTarget';
import {useLibraryParams} from '../libraryRoute';
import {useSharedNoteIds} from '../useLibraryNotes';

export function SpacesSection() {
  const {navigate} = useAppNavigation();
  const {spaceId, selectSpace} = useCurrentSpace();
  const isSpaceListed =
    useLibraryParams(({view, tag}) => !view && !tag) ?? false;
  const view = useLibraryParams(params => params.view);
  const spaces = sortSpaces(useEntities('spaces'));
  const hasSharedNotes = useSharedNoteIds().size > 0;

  return (
    <>
      <SectionLabel>Spaces</SectionLabel>
      {spaces.map(space => (
        <LocationDropTarget key={space.id} spaceId={space.id} folderId={null}>
          <NavigationRow
            label={getSpaceLabel(space)}
            icon={getSpaceIcon(space)}
            isSelected={space.id === spaceId && isSpaceListed}
            onPress={() => {
              selectSpace(space.id);
              navigate('Library', {spaceId: space.id});
            }}
          />
        </LocationDropTarget>
      ))}
      {hasSharedNotes && (
        <NavigationRow
          label="Shared with me"
          icon="account-arrow-left-outline"
          isSelected={view === 'shared'}
          onPress={() => navigate('Library', {view: 'shared'})}
        />
      )}
    </>
  );
}
