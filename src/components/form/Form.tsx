import {NetworkError} from '@inkleaf/sync/errors';
import {
  Formik,
  useFormikContext,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnyObjectSchema} from 'yup';
import {getErrorMessage} from '../../utils/errorMessages';
import {spacing} from '../../utils/metrics';
import {Banner} from '../Banner';
import {showErrorToast} from '../overlay/toast';
import {useDiscardConfirmation} from '../overlay/useDiscardConfirmation';

interface FormProps<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Receives the values as `schema` casts them. */
  onSubmit(values: Values, helpers: FormikHelpers<Values>): unknown;
  /** The field that shows a refusal. By default it appears above the form. */
  errorFieldName?: string;
  children: ReactNode;
}

function FormBody({children}: PropsWithChildren) {
  const {status, dirty} = useFormikContext();
  useDiscardConfirmation(dirty);
  return (
    <View style={styles.form}>
      {status && <Banner tone="destructive" message={status} />}
      {children}
    </View>
  );
}

/** A Formik form. A refusal is shown inline and an unreachable server as a toast; both keep the values. */
export function Form<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  errorFieldName,
  children,
}: FormProps<Values>) {
  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(schema.cast(values), helpers);
    } catch (error) {
      if (error instanceof NetworkError) {
        showErrorToast(error);
      } else if (errorFieldName) {
        helpers.setFieldError(errorFieldName, getErrorMessage(error));
      } else {
        helpers.setStatus(getErrorMessage(error));
      }
    }
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={submitValues}>
      <FormBody>{children}</FormBody>
    </Formik>
  );
}

const styles = StyleSheet.create({form: {gap: spacing.md}});
