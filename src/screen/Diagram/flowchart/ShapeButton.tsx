import type {Shape} from '@inkleaf/diagram/flowchart/flowchart';
import {formatOutline} from '@inkleaf/diagram/flowchart/shapes';
import type {Swatch} from '@inkleaf/diagram/palette';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {createThemedStyles} from '../../../core/theme';
import {radii, sizes, spacing} from '../../../utils/metrics';

interface ShapeButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  shape: Shape;
  swatch: Swatch;
  caption?: string;
}

const ICON_SIZE = 30;

export function ShapeButton({
  shape,
  swatch,
  caption,
  ...touchableProps
}: ShapeButtonProps) {
  const styles = useStyles();
  const isChecked = touchableProps['aria-checked'];
  const outline = formatOutline({
    shape,
    x: ICON_SIZE / 2,
    y: ICON_SIZE / 2,
    width: 26,
    height: shape === 'decision' ? 22 : 16,
  });
  return (
    <Touchable
      style={[
        styles.button,
        caption !== undefined && styles.captioned,
        isChecked && styles.checked,
      ]}
      {...touchableProps}>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <Path d={outline} strokeWidth={1.8} {...swatch} />
      </Svg>
      {caption !== undefined && <Text variant="smallLabel">{caption}</Text>}
      {isChecked && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={11} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    outlineOffset: -2,
  },
  captioned: {gap: 6, paddingHorizontal: spacing.md},
  // No border, which would look like the focus ring.
  checked: {backgroundColor: colors.tint},
  checkMark: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
