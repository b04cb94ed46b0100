import {isEmptyDiagram, type DiagramBlock} from '@inkleaf/diagram/fields';
import {drawDiagram, getViewBox} from '@inkleaf/diagram/svg';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';
import {FigureLayer} from './canvas/FigureLayer';
import {useDiagramPalette} from './useDiagramPalette';

interface DiagramPictureProps {
  block: DiagramBlock;
}

export default function DiagramPicture({block}: DiagramPictureProps) {
  const styles = useStyles();
  const palette = useDiagramPalette();
  const figures = useMemo(() => drawDiagram(block, palette), [block, palette]);
  const {x, y, width, height} = getViewBox(figures);
  const title = getEmbedLabel(block);
  return (
    <View accessible role="img" aria-label={title} style={styles.frame}>
      {isEmptyDiagram(block) ? (
        <Text color="textSecondary">Empty {title.toLowerCase()}</Text>
      ) : (
        <View
          style={[
            styles.picture,
            {maxWidth: width, aspectRatio: width / height},
          ]}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${x} ${y} ${width} ${height}`}>
            <FigureLayer figures={figures} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    marginVertical: 6,
    padding: spacing.md,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  picture: {width: '100%', maxHeight: 536},
}));
