import {showErrorToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';

/** Returns a function that asks for a new group, then selects it and opens its settings for inviting. */
export function useNewGroupPrompt(): () => void {
  const {navigate} = useAppNavigation();
  const {selectSpace} = useCurrentSpace();

  function openGroup(spaceId: string) {
    selectSpace(spaceId);
    navigate('GroupSettings', {spaceId, focus: 'invite'});
  }

  return () =>
    import('./NewGroupSheet').then(
      ({openNewGroupSheet}) => openNewGroupSheet(openGroup),
      showErrorToast,
    );
}
