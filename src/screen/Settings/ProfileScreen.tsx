import type {UpdateProfileRequest} from '@inkleaf/model/accountProtocol';
import {object} from 'yup';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Form} from '../../components/form/Form';
import {FormField} from '../../components/form/FormField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {updateProfile} from '../../services/account.api';
import {displayNameSchema} from '../../utils/validation';

const schema = object({
  displayName: displayNameSchema.required('Enter your name'),
});

export default function ProfileScreen() {
  const transport = useTransport();
  const syncClient = useSyncClient();
  const {navigate} = useAppNavigation();
  const user = useUser();

  async function saveProfile(profile: UpdateProfileRequest) {
    await updateProfile(transport, profile);
    await syncClient.syncNow();
    showToast({type: 'success', message: 'Your name is saved.'});
  }

  return (
    <ScreenLayout title="Profile">
      <FormCard
        title="How others see you"
        description="Your name appears beside your cursor, edits and comments.">
        <ListRow
          leading={<Avatar user={user} size={52} />}
          title={user.displayName}
          subtitle={user.email}
        />
        <Form
          initialValues={{displayName: user.displayName}}
          schema={schema}
          onSubmit={saveProfile}>
          <FormField
            name="displayName"
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
          />
          <ButtonRow>
            <SubmitButton label="Save" />
          </ButtonRow>
        </Form>
      </FormCard>
      <FormCard
        title="Leave Inkleaf"
        description="Delete your account and your personal notes for good.">
        <ButtonRow>
          <Button
            variant="secondary"
            label="Delete account…"
            onPress={() => navigate('DeleteAccount')}
          />
        </ButtonRow>
      </FormCard>
    </ScreenLayout>
  );
}
