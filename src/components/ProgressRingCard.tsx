import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {ProgressCircle} from 'react-native-progress/Circle';
import {createThemedStyles, useTheme} from '../core/theme';
import {useLayout} from '../hooks/useLayout';
import type {ColorName} from '../utils/colors';
import {radii, spacing} from '../utils/metrics';
import {Card} from './Card';
import {Text} from './Text';

interface FigureProps {
  value: string;
  label: string;
}

interface ProgressRingCardProps extends PropsWithChildren {
  /** The accessible name of the ring. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  startFigure: FigureProps;
  endFigure: FigureProps;
  /** The card's style. */
  style?: StyleProp<ViewStyle>;
}

const RING_SIZE = 130;
const RIM_WIDTH = 8;
const ARC_WIDTH = 17;
const CARD_OVERLAP = 44;
const CENTER_SIZE = RING_SIZE - 2 * (RIM_WIDTH + ARC_WIDTH);

function Figure({value, label}: FigureProps) {
  return (
    <View accessible style={useStyles().figure}>
      <Text
        variant="heading"
        color="onHeader"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text color="onHeader" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

/** A screen's first card, overlapped by a progress ring with a figure on each side. */
export function ProgressRingCard({
  label,
  progress,
  color = 'progress',
  startFigure,
  endFigure,
  style,
  children,
}: ProgressRingCardProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  // In a short window the ring would leave no height for the card's content.
  const {isLandscapePhone, isShort} = useLayout();
  const isCompact = isLandscapePhone || isShort;
  const percentage = Math.min(Math.round(progress * 100), 100);
  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={styles.summary}>
          <Figure {...startFigure} />
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuenow={percentage}
            style={styles.rim}>
            <ProgressCircle
              animated={false}
              // Rounded, because an arc far below 1% is drawn as a split dot.
              progress={percentage / 100}
              size={RING_SIZE - 2 * RIM_WIDTH}
              thickness={ARC_WIDTH}
              borderWidth={0}
              fill="none"
              color={colors[color]}
              unfilledColor={colors.track}
            />
            <View style={styles.center}>
              <Text variant="display" color="onHeader" allowFontScaling={false}>
                {percentage}%
              </Text>
            </View>
          </View>
          <Figure {...endFigure} />
        </View>
      )}
      <Card style={[isCompact ? styles.compactCard : styles.card, style]}>
        {isCompact && (
          <Text variant="caption" color="textSecondary" align="center">
            {startFigure.label}: {startFigure.value} · {endFigure.label}:{' '}
            {endFigure.value}
          </Text>
        )}
        {children}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => {
  const circle = {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  } as const;
  return {
    container: {flexGrow: 1, flexShrink: 1},
    summary: {
      zIndex: 1,
      width: '100%',
      maxWidth: 440,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'flex-start',
      marginTop: spacing.xs,
      marginBottom: -CARD_OVERLAP,
    },
    figure: {flex: 1, paddingTop: spacing.sm},
    rim: {...circle, width: RING_SIZE, backgroundColor: colors.card},
    center: {
      ...circle,
      position: 'absolute',
      width: CENTER_SIZE,
      backgroundColor: colors.header,
    },
    compactCard: {paddingTop: spacing.sm},
    card: {paddingTop: CARD_OVERLAP + spacing.xs},
  };
});
