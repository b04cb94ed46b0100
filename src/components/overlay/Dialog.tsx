import {View} from 'react-native';
import {createThemedStyles} from '../../core/theme';
import {useLayout} from '../../hooks/useLayout';
import {radii, sizes, spacing} from '../../utils/metrics';
import {ModalLayer} from './ModalLayer';
import {OverlayContent, type OverlayProps} from './OverlayContent';
import {CenteredToastSpacers} from './ToastSpacer';
import {useModalInsets} from './useModalInsets';

export function Dialog(props: OverlayProps) {
  const styles = useStyles();
  const {top, bottom} = useModalInsets();
  const {isLandscapePhone} = useLayout();
  const margin = isLandscapePhone ? spacing.sm : spacing.xl;
  return (
    <ModalLayer isDimmed label={props.title} onClose={props.onClose}>
      <View style={styles.container}>
        <CenteredToastSpacers padding={bottom + margin - spacing.sm}>
          <View
            style={[
              styles.dialog,
              isLandscapePhone && styles.wideDialog,
              {marginTop: top + margin, marginBottom: bottom + margin},
            ]}>
            <OverlayContent {...props} />
          </View>
        </CenteredToastSpacers>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  wideDialog: {maxWidth: 640},
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.form,
    paddingTop: spacing.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
