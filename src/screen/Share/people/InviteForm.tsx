import type {Role} from '@inkleaf/model/entities';
import type {
  InvitationTarget,
  InviteRequest,
} from '@inkleaf/model/teamProtocol';
import {ApiError} from '@inkleaf/sync/errors';
import {useField, type FormikHelpers} from 'formik';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {EmailField} from '../../../components/form/EmailField';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {showToast} from '../../../components/overlay/toast';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {sendInvitation} from '../../../services/sharing.api';
import {UserFacingError} from '../../../utils/errorMessages';
import {spacing} from '../../../utils/metrics';
import {formatCount} from '../../../utils/textFormats';
import {emailSchema} from '../../../utils/validation';
import {useAccessMutation} from '../useAccessMutation';
import {parseAddressList} from './parseAddressList';
import {getGrantableRoles, ROLE_DETAILS} from './roles';
import {usePeople, type Person} from './usePeople';

interface InviteFormProps {
  target: InvitationTarget;
  autoFocus?: boolean;
}

const INITIAL_VALUES: InviteRequest = {email: '', role: 'editor'};

function getNewAddresses(text: string, people: readonly Person[]): string[] {
  return parseAddressList(text).filter(
    address => !people.some(({email}) => email === address),
  );
}

function getAddressError(
  text: string,
  people: readonly Person[],
): string | undefined {
  const addresses = parseAddressList(text);
  const invalidAddress = addresses.find(
    address => !emailSchema.isValidSync(address),
  );
  if (addresses.length === 0) {
    return 'Enter an e-mail address';
  }
  if (invalidAddress !== undefined) {
    return `“${invalidAddress}” isn’t an e-mail address`;
  }
  if (getNewAddresses(text, people).length === 0) {
    return addresses.length === 1
      ? 'This person already has access'
      : 'These people already have access';
  }
}

function createInviteSchema(people: readonly Person[]) {
  return object({
    email: string().test((text = '', {createError}) => {
      const error = getAddressError(text, people);
      // Yup would treat `${…}` in a string message as a placeholder.
      return error === undefined || createError({message: () => error});
    }),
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

export function InviteForm({target, autoFocus}: InviteFormProps) {
  const people = usePeople(target);
  const invitation = useAccessMutation(
    sendInvitation,
    target.type === 'note' ? target.id : undefined,
  );

  async function submitInvitations(
    {email: text, role}: InviteRequest,
    {setFormikState}: FormikHelpers<InviteRequest>,
  ) {
    const newAddresses = getNewAddresses(text, people);
    const handledAddresses = parseAddressList(text).filter(
      address => !newAddresses.includes(address),
    );
    let message = `Invited ${formatCount(newAddresses.length, 'person', 'people')}`;
    for (const email of newAddresses) {
      const result = await invitation
        .mutateAsync({target, email, role})
        .catch(error => {
          throw error instanceof ApiError
            ? new UserFacingError(`Couldn’t invite ${email}. ${error.message}`)
            : error;
        });
      handledAddresses.push(email);
      // The field keeps the addresses that a failure leaves unsent, and those typed meanwhile.
      setFormikState(state => ({
        ...state,
        touched: {},
        values: {
          ...state.values,
          email: parseAddressList(state.values.email)
            .filter(address => !handledAddresses.includes(address))
            .join(', '),
        },
      }));
      if (newAddresses.length === 1) {
        message =
          'userId' in result
            ? `${email} now has access`
            : `Invitation sent to ${email}`;
      }
    }
    showToast({type: 'success', message});
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      schema={createInviteSchema(people)}
      onSubmit={submitInvitations}>
      <EmailField
        isLabelHidden={target.type === 'note'}
        placeholder="One or more e-mail addresses"
        autoFocus={autoFocus}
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
