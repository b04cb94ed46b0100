import {View, type DimensionValue} from 'react-native';
import {Rect} from 'react-native-svg';
import {useTheme} from '../core/theme';
import {usePlatform} from '../hooks/usePlatform';
import {useReducedMotion} from '../hooks/useReducedMotion';

interface SkeletonProps {
  /** `rows` has the shape of a list, `text` that of paragraphs, and `block` that of a picture. */
  variant?: keyof typeof SHAPES;
  count?: number;
}

type Bar = [y: number, width: DimensionValue & string, height: number];

const SHAPES = {
  rows: {
    itemHeight: 68,
    bars: [
      [14, '55%', 14],
      [38, '85%', 10],
    ],
  },
  text: {
    itemHeight: 96,
    bars: [
      [10, '100%', 12],
      [36, '94%', 12],
      [62, '60%', 12],
    ],
  },
  block: {itemHeight: 220, bars: [[10, '100%', 200]]},
} satisfies Record<string, {itemHeight: number; bars: Bar[]}>;

export function Skeleton({variant = 'rows', count = 3}: SkeletonProps) {
  const {ContentLoader} = usePlatform();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const {itemHeight, bars} = SHAPES[variant];
  const offsets = Array.from({length: count}, (_, index) => index * itemHeight);
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={count * itemHeight}
        backgroundColor={colors.track}
        foregroundColor={colors.inset}>
        {offsets.flatMap(offset =>
          bars.map(([y, width, height]) => (
            <Rect
              key={offset + y}
              y={offset + y}
              width={width}
              height={height}
              rx={6}
            />
          )),
        )}
      </ContentLoader>
    </View>
  );
}
