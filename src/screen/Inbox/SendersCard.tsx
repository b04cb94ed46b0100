import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {QueryContent} from '../../components/QueryContent';
import {Text} from '../../components/Text';
import {useUser} from '../../hooks/useUser';
import {ConfirmEmailDialog} from '../Settings/ConfirmEmailDialog';
import {useSenders} from './useSenders';

function AccountAddressRow() {
  const {email, emailConfirmed} = useUser();
  return (
    <ListRow
      icon="account-outline"
      title={email}
      subtitle={
        emailConfirmed
          ? 'Your account’s address'
          : 'Its mail is refused until you confirm it'
      }
      trailing={
        !emailConfirmed && (
          <Button
            label="Confirm"
            onPress={() =>
              presentOverlay(close => <ConfirmEmailDialog onClose={close} />)
            }
          />
        )
      }
    />
  );
}

export function SendersCard() {
  const {sendersQuery, removal, promptNewSender} = useSenders();
  return (
    <Card
      title="Forward from"
      actions={
        <Button
          variant="tinted"
          icon="plus"
          label="Add address"
          onPress={promptNewSender}
        />
      }>
      <Text color="textSecondary">
        Mail from these addresses counts as yours, in every inbox.
      </Text>
      <AccountAddressRow />
      <QueryContent query={sendersQuery}>
        {({emails}) =>
          emails.map(email => (
            <ListRow
              key={email}
              icon="at"
              title={email}
              trailing={
                <IconButton
                  icon="close"
                  size={20}
                  color="textSecondary"
                  label={`Remove ${email}`}
                  disabled={removal.isPending}
                  onPress={() => removal.mutate(email)}
                />
              }
            />
          ))
        }
      </QueryContent>
    </Card>
  );
}
