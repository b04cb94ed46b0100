import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import type {DeletedGroup} from '@inkleaf/model/teamProtocol';
import {useQuery} from '@tanstack/react-query';
import {Button} from '../../components/Button';
import {DividedRows} from '../../components/DividedRows';
import {FormCard} from '../../components/FormCard';
import {ListRow} from '../../components/ListRow';
import {formatDaysLeft} from '../../components/notes/noteLabels';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {QueryContent} from '../../components/QueryContent';
import {useTransport} from '../../hooks/useTransport';
import {fetchDeletedGroups, restoreGroup} from '../../services/groups.api';
import {isolateDirection} from '../../utils/textFormats';
import {
  ACCESS_QUERY_SCOPE,
  useAccessMutation,
} from '../Share/useAccessMutation';
import {GroupMark} from './GroupMark';

function DeletedGroupRow({id, name, theme, deletedAt}: DeletedGroup) {
  const {mutateAsync, isPending} = useAccessMutation(restoreGroup);
  const recoverGroup = () =>
    mutateAsync(id).then(
      () =>
        showToast({
          type: 'success',
          message: `${isolateDirection(name)} is back`,
        }),
      showErrorToast,
    );
  return (
    <ListRow
      title={name}
      subtitle={formatDaysLeft(deletedAt)}
      leading={<GroupMark theme={theme} />}
      trailing={
        <Button
          variant="tinted"
          label="Recover"
          aria-label={`Recover ${name}`}
          isPending={isPending}
          onPress={recoverGroup}
        />
      }
    />
  );
}

export function DeletedGroupsCard() {
  const transport = useTransport();
  const query = useQuery({
    queryKey: [ACCESS_QUERY_SCOPE, 'deletedGroups'],
    queryFn: () => fetchDeletedGroups(transport),
  });
  if (query.isPending || query.data?.groups.length === 0) {
    return null;
  }
  return (
    <FormCard
      title="Recently deleted"
      description={`For ${TRASH_RETENTION_DAYS} days you can recover a group with its notes and members.`}>
      <QueryContent query={query}>
        {({groups}) => (
          <DividedRows>
            {groups.map(group => (
              <DeletedGroupRow key={group.id} {...group} />
            ))}
          </DividedRows>
        )}
      </QueryContent>
    </FormCard>
  );
}
