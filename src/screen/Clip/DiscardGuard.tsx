import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {confirmAction} from '../../components/overlay/confirmAction';

/** Asks before the screen closes with unsaved input in the enclosing form. */
export function DiscardGuard() {
  const navigation = useNavigation();
  const {dirty, isSubmitting} = useFormikContext();
  usePreventRemove(dirty && !isSubmitting, async ({data}) => {
    const isConfirmed = await confirmAction({
      title: 'Leave without saving?',
      message: 'What you entered won’t be added to Inkleaf.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
