import {useEffect, useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../../core/theme';
import type {Recording} from '../../platform/mediaPorts';
import {radii, spacing} from '../../utils/metrics';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {formatPlaybackTime} from './mediaFormats';

interface RecordingMeterProps {
  /** Undefined before the start and during a pause. */
  activeRecording: Recording | undefined;
  /** For a recording that started before the meter was mounted. */
  getInitialElapsedMs?(): number;
  style?: StyleProp<ViewStyle>;
}

const SAMPLE_INTERVAL_MS = 100;
const BAR_COUNT = 56;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 36;
const SILENCE_DECIBELS = -55;

function getBarHeight(decibels: number): number {
  return Math.max(
    MIN_BAR_HEIGHT,
    MAX_BAR_HEIGHT * (1 - decibels / SILENCE_DECIBELS),
  );
}

/** The elapsed time and the recent input levels. */
export function RecordingMeter({
  activeRecording,
  getInitialElapsedMs,
  style,
}: RecordingMeterProps) {
  const styles = useStyles();
  const [elapsedMs, setElapsedMs] = useState(getInitialElapsedMs ?? 0);
  const [barHeights, setBarHeights] = useState(() =>
    Array<number>(BAR_COUNT).fill(MIN_BAR_HEIGHT),
  );

  useEffect(() => {
    if (!activeRecording) {
      return;
    }
    let sampledAt = Date.now();
    const intervalId = setInterval(() => {
      // A background tab throttles the interval.
      const deltaMs = Date.now() - sampledAt;
      sampledAt += deltaMs;
      const height = getBarHeight(activeRecording.getLevelDecibels());
      setElapsedMs(previousMs => previousMs + deltaMs);
      setBarHeights(heights => [...heights.slice(1), height]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [activeRecording]);

  return (
    <View style={[styles.meter, style]}>
      <Icon
        name={activeRecording || elapsedMs === 0 ? 'record' : 'pause'}
        color={activeRecording ? 'destructive' : 'textSecondary'}
      />
      <Text role="timer" variant="heading" style={styles.time}>
        {formatPlaybackTime(elapsedMs / 1000)}
      </Text>
      <View aria-hidden style={styles.bars}>
        {barHeights.map((height, index) => (
          <View key={index} style={[styles.bar, {height}]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: {minWidth: 56},
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  bar: {width: 3, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
