import {NavigationRow} from '../../components/NavigationRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useNewGroupPrompt} from './useNewGroupPrompt';

interface GroupActionRowsProps {
  onClose?(): void;
}

/** Follows the list of spaces in the drawer and in the space switcher. */
export function GroupActionRows({onClose}: GroupActionRowsProps) {
  const {navigate} = useAppNavigation();
  const {space} = useCurrentSpace();
  const promptNewGroup = useNewGroupPrompt();
  return (
    <>
      <NavigationRow
        label="New group"
        icon="plus"
        onPress={() => {
          onClose?.();
          promptNewGroup();
        }}
      />
      {space?.type === 'group' && (
        <NavigationRow
          label="Group settings"
          icon="account-cog-outline"
          onPress={() => {
            onClose?.();
            navigate('GroupSettings', {spaceId: space.id});
          }}
        />
      )}
    </>
  );
}
