import {FONT_FAMILY, type Figure} from '@inkleaf/diagram/figure';
import {dequal} from 'dequal/lite';
import {memo} from 'react';
import {Platform} from 'react-native';
import {G, Path, Text} from 'react-native-svg';

interface FigureLayerProps {
  figures: readonly Figure[];
}

const fontFamily = Platform.select({
  ios: 'Helvetica',
  android: 'sans-serif',
  default: FONT_FAMILY,
});

// Every edit rebuilds all figures, so they are compared by value.
const FigureView = memo(function FigureView({
  paths,
  textLines,
}: Pick<Figure, 'paths' | 'textLines'>) {
  return (
    <>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
      {textLines.map(({text, ...textProps}, index) => (
        <Text
          key={index}
          textAnchor="middle"
          fontFamily={fontFamily}
          {...textProps}>
          {text}
        </Text>
      ))}
    </>
  );
}, dequal);

export const FigureLayer = memo(function FigureLayer({
  figures,
}: FigureLayerProps) {
  return (
    <G strokeLinecap="round">
      {figures.map(({id, paths, textLines}) => (
        <FigureView key={id} paths={paths} textLines={textLines} />
      ))}
    </G>
  );
});
