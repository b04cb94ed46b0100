import type {Role} from '@inkleaf/model/entities';
import {normalizeEmail} from '@inkleaf/model/names';
import type {
  InvitationTarget,
  InviteRequest,
} from '@inkleaf/model/teamProtocol';
import {useField, type FormikHelpers} from 'formik';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {EmailField} from '../../../components/form/EmailField';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {showToast} from '../../../components/overlay/toast';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {sendInvitation} from '../../../services/sharing.api';
import {spacing} from '../../../utils/metrics';
import {emailSchema} from '../../../utils/validation';
import {useAccessMutation} from '../useAccessMutation';
import {getGrantableRoles, ROLE_DETAILS} from './roles';
import {usePeople, type Person} from './usePeople';

interface InviteFormProps {
  target: InvitationTarget;
}

const INITIAL_VALUES: InviteRequest = {email: '', role: 'editor'};

/** Mail apps copy an address as `Name <address>`. */
const NAMED_ADDRESS = /^[^<>@]*<([^<>]+)>[\s,;]*$/;

function createInviteSchema(people: readonly Person[]) {
  return object({
    email: emailSchema
      .transform((text: string) =>
        normalizeEmail(text.replace(NAMED_ADDRESS, '$1')),
      )
      .required('Enter an e-mail address')
      .notOneOf(
        people.map(({email}) => email),
        'This person already has access',
      ),
  });
}

function RoleAndSubmitRow({target}: InviteFormProps) {
  const [{value}, , {setValue}] = useField<Role>('role');
  return (
    <View style={styles.lines}>
      <View style={styles.row}>
        <SegmentedControl
          label="Role"
          options={getGrantableRoles(target).map(role => ({
            value: role,
            label: ROLE_DETAILS[role].label,
          }))}
          value={value}
          onChange={role => void setValue(role)}
        />
        <SubmitButton label="Invite" />
      </View>
      <Text variant="caption" color="textSecondary">
        {ROLE_DETAILS[value].description}
      </Text>
    </View>
  );
}

export function InviteForm({target}: InviteFormProps) {
  const people = usePeople(target);
  const invitation = useAccessMutation(sendInvitation);

  async function submitInvitation(
    {email, role}: InviteRequest,
    {setFormikState}: FormikHelpers<InviteRequest>,
  ) {
    const result = await invitation.mutateAsync({target, email, role});
    // Keeps a further address that was typed while the request was pending.
    setFormikState(state =>
      normalizeEmail(state.values.email).includes(email)
        ? {...state, touched: {}, values: {...state.values, email: ''}}
        : {...state, touched: {}},
    );
    showToast({
      type: 'success',
      message:
        'userId' in result
          ? `${email} now has access`
          : `Invitation sent to ${email}`,
    });
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      schema={createInviteSchema(people)}
      onSubmit={submitInvitation}>
      <EmailField
        isLabelHidden={target.type === 'note'}
        placeholder="name@example.com"
        autoComplete="off"
      />
      <RoleAndSubmitRow target={target} />
    </Form>
  );
}

const styles = StyleSheet.create({
  lines: {gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
