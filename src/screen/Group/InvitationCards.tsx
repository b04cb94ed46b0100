import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {DividedRows} from '../../components/DividedRows';
import {FormCard} from '../../components/FormCard';
import {QueryContent} from '../../components/QueryContent';
import {InvitationRow} from '../Share/people/InvitationRow';
import {InviteForm} from '../Share/people/InviteForm';
import {useInvitations} from '../Share/people/useInvitations';

interface InvitationCardsProps {
  target: InvitationTarget;
  autoFocus: boolean;
}

export function InvitationCards({target, autoFocus}: InvitationCardsProps) {
  const invitationsQuery = useInvitations(target);
  return (
    <>
      <FormCard
        title="Invite people"
        description="They get an e-mail and can see all of the group’s notes.">
        <InviteForm target={target} autoFocus={autoFocus} />
      </FormCard>
      <FormCard
        title="Pending invitations"
        description={
          invitationsQuery.data?.length === 0
            ? 'Nobody is waiting to join.'
            : 'These people join once they sign up and confirm their address.'
        }>
        <QueryContent query={invitationsQuery}>
          {invitations =>
            invitations.length > 0 && (
              <DividedRows>
                {invitations.map(invitation => (
                  <InvitationRow
                    key={invitation.id}
                    invitation={invitation}
                    target={target}
                  />
                ))}
              </DividedRows>
            )
          }
        </QueryContent>
      </FormCard>
    </>
  );
}
