import {useTheme} from '../../../core/theme';
import {radii, sizes} from '../../../utils/metrics';
import type {SeekBarProps} from '../../mediaPorts';

export function SeekBar({
  positionSeconds,
  durationSeconds,
  valueText,
  onSeek,
}: SeekBarProps) {
  const {colors} = useTheme();
  return (
    <input
      type="range"
      aria-label="Position"
      aria-valuetext={valueText}
      step="any"
      max={durationSeconds}
      value={positionSeconds}
      disabled={durationSeconds === 0}
      onChange={event => onSeek(event.currentTarget.valueAsNumber)}
      style={{
        width: '100%',
        height: sizes.touchTarget,
        margin: 0,
        accentColor: colors.primary,
        outlineColor: colors.primary,
        borderRadius: radii.tile,
        cursor: 'pointer',
      }}
    />
  );
}
