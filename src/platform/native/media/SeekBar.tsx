import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../../core/theme';
import {sizes} from '../../../utils/metrics';
import type {SeekBarProps} from '../../mediaPorts';

export function SeekBar({
  positionSeconds,
  durationSeconds,
  valueText,
  onSeek,
}: SeekBarProps) {
  const {colors} = useTheme();
  // A `value` that changed during a drag would move the thumb away from the finger.
  const [dragStartSeconds, setDragStartSeconds] = useState<number>();
  return (
    <Slider
      accessibilityLabel="Position"
      accessibilityValue={{text: valueText}}
      value={dragStartSeconds ?? positionSeconds}
      maximumValue={durationSeconds}
      disabled={durationSeconds === 0}
      tapToSeek
      onSlidingStart={setDragStartSeconds}
      onSlidingComplete={seconds => {
        onSeek(seconds);
        setDragStartSeconds(undefined);
      }}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.inputBorder}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({slider: {height: sizes.touchTarget}});
