import {CODE_LIFETIME_MINUTES} from '@inkleaf/model/accountProtocol';
import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {CopyableValue} from '../../components/CopyableValue';
import {FormCard} from '../../components/FormCard';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useTransport} from '../../hooks/useTransport';
import {createLinkCode} from '../../services/officialAccount.api';

interface LinkStepsCardProps {
  accountName: string;
}

export function LinkStepsCard({accountName}: LinkStepsCardProps) {
  const transport = useTransport();
  const {
    data: linkCode,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: () => createLinkCode(transport),
    onError: showErrorToast,
  });
  return (
    <FormCard
      title="Save from WeChat"
      description="Link once, then send the account anything that you want to keep.">
      <View>
        <ListRow
          icon="numeric-1-circle"
          title={`Follow ${accountName}`}
          subtitle="Search for it under Official Accounts in WeChat."
        />
        <ListRow
          icon="numeric-2-circle"
          title="Send it your code"
          subtitle="That links it to this Inkleaf account."
        />
        <ListRow
          icon="numeric-3-circle"
          title="Send articles, links or text"
          subtitle="Each one becomes a note."
        />
      </View>
      {linkCode && (
        <>
          <CopyableValue name="Code" value={linkCode.code} variant="display" />
          <Text role="status" variant="small" color="textSecondary">
            Waiting for your message. The code works once, for{' '}
            {CODE_LIFETIME_MINUTES} minutes.
          </Text>
        </>
      )}
      <Button
        variant={linkCode ? 'secondary' : 'primary'}
        label={linkCode ? 'Get a new code' : 'Get my code'}
        isPending={isPending}
        onPress={() => mutate()}
      />
    </FormCard>
  );
}
