import type {Space} from '@inkleaf/model/entities';
import {FormCard} from '../../components/FormCard';
import {showErrorToast} from '../../components/overlay/toast';
import {updateGroup} from '../../services/groups.api';
import {useAccessMutation} from '../Share/useAccessMutation';
import {ThemePicker} from './ThemePicker';

interface GroupThemeCardProps {
  group: Space;
}

export function GroupThemeCard({group}: GroupThemeCardProps) {
  const {mutateAsync, isPending, variables} = useAccessMutation(updateGroup);
  return (
    <FormCard
      title="Theme"
      description="Everyone sees this colour around the group’s notes.">
      <ThemePicker
        value={(isPending && variables.theme) || group.theme}
        onChange={theme =>
          mutateAsync({id: group.id, theme}).catch(showErrorToast)
        }
      />
    </FormCard>
  );
}
