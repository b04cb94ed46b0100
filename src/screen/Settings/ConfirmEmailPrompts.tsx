import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {showToast} from '../../components/overlay/toast';
import {useLayout} from '../../hooks/useLayout';
import {useUser} from '../../hooks/useUser';
import {spacing} from '../../utils/metrics';
import {ConfirmEmailDialog} from './ConfirmEmailDialog';
import {
  markEmailReminderShown,
  selectHasShownEmailReminder,
} from './settings.slice';

const MESSAGE = 'Confirm your address to receive invitations.';
const CONFIRM_ACTION = {
  label: 'Confirm',
  onPress: () =>
    presentOverlay(close => <ConfirmEmailDialog onClose={close} />),
};

export function ConfirmEmailBanner() {
  const {emailConfirmed} = useUser();
  return (
    !emailConfirmed && (
      <Banner
        icon="email-alert-outline"
        message={MESSAGE}
        action={CONFIRM_ACTION}
        style={styles.prompt}
      />
    )
  );
}

export function ConfirmEmailButton() {
  const {emailConfirmed} = useUser();
  return (
    !emailConfirmed && (
      <Button
        variant="tinted"
        icon="email-alert-outline"
        label="Confirm your address"
        onPress={CONFIRM_ACTION.onPress}
        style={styles.prompt}
      />
    )
  );
}

/** Prompts once per sign-in, where the drawer's button is not in view. */
export function ConfirmEmailReminder() {
  const dispatch = useDispatch();
  const {emailConfirmed} = useUser();
  const {isDesktop} = useLayout();
  const isDue =
    !useSelector(selectHasShownEmailReminder) && !emailConfirmed && !isDesktop;
  useEffect(() => {
    if (isDue) {
      dispatch(markEmailReminderShown());
      showToast({message: MESSAGE, action: CONFIRM_ACTION});
    }
  }, [dispatch, isDue]);
  return null;
}

const styles = StyleSheet.create({
  prompt: {marginTop: spacing.xs, marginBottom: spacing.md},
});
