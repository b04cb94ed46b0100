import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useTheme} from '../core/theme';
import {useReducedMotion} from '../hooks/useReducedMotion';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; undefined when the total is unknown. */
  progress?: number;
}

export function ProgressBar({label, progress}: ProgressBarProps) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={
        progress === undefined ? undefined : Math.round(progress * 100)
      }>
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        animated={!isMotionReduced}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.track}
      />
    </View>
  );
}
