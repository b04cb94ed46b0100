import type {PasswordConfirmation} from '@inkleaf/model/accountProtocol';
import {useQuery} from '@tanstack/react-query';
import type {FormikValues} from 'formik';
import type {ReactNode} from 'react';
import {object, type ObjectShape} from 'yup';
import {Form} from '../../components/form/Form';
import {FormField} from '../../components/form/FormField';
import {QueryContent} from '../../components/QueryContent';
import {useTransport} from '../../hooks/useTransport';
import {fetchAccount} from '../../services/account.api';
import {passwordSchema} from '../../utils/validation';

interface PasswordProtectedFormProps<Values> {
  initialValues: Values;
  fieldSchemas: ObjectShape;
  onSubmit(values: Values & PasswordConfirmation): Promise<void>;
  children: ReactNode;
}

/** A form that starts with the current password, if the account has one. It resets after a success. */
export function PasswordProtectedForm<Values extends FormikValues>({
  initialValues,
  fieldSchemas,
  onSubmit,
  children,
}: PasswordProtectedFormProps<Values>) {
  const transport = useTransport();
  const accountQuery = useQuery({
    queryKey: ['account'],
    queryFn: () => fetchAccount(transport),
  });
  return (
    <QueryContent query={accountQuery}>
      {({hasPassword}) => (
        <Form
          initialValues={{...initialValues, password: ''}}
          schema={object(
            hasPassword
              ? {...fieldSchemas, password: passwordSchema}
              : fieldSchemas,
          )}
          onSubmit={async (values, {resetForm}) => {
            await onSubmit({...values, password: values.password || undefined});
            resetForm();
          }}>
          {hasPassword && (
            <FormField
              name="password"
              label="Current password"
              secureTextEntry
              autoComplete="current-password"
            />
          )}
          {children}
        </Form>
      )}
    </QueryContent>
  );
}
