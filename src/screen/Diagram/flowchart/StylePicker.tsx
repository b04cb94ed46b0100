import {SHAPES} from '@inkleaf/diagram/flowchart/flowchart';
import {
  COLOR_NAMES,
  getSwatch,
  type DiagramColor,
} from '@inkleaf/diagram/palette';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../utils/metrics';
import {useDiagramPalette} from '../useDiagramPalette';
import type {FlowchartActions} from './FlowchartActions';
import {ShapeButton} from './ShapeButton';
import {SHAPE_NAMES} from './shapeNames';

interface StylePickerProps {
  actions: FlowchartActions;
}

const COLOR_LABELS: Record<DiagramColor, string> = {
  blue: 'Blue',
  green: 'Green',
  orange: 'Orange',
  purple: 'Purple',
  red: 'Red',
  yellow: 'Yellow',
};

export function StylePicker({actions}: StylePickerProps) {
  const {isWide} = useLayout();
  const palette = useDiagramPalette();
  const {selectedNodes, selectedNode} = actions;
  return (
    <View style={[styles.container, isWide && styles.popoverContent]}>
      <Text variant="label">Shape</Text>
      <View role="radiogroup" aria-label="Shape" style={styles.options}>
        {SHAPES.map(shape => (
          <ShapeButton
            key={shape}
            role="radio"
            label={SHAPE_NAMES[shape]}
            aria-checked={selectedNodes.every(node => node.shape === shape)}
            shape={shape}
            swatch={getSwatch(palette, selectedNode?.color)}
            onPress={() => actions.styleSelection({shape})}
          />
        ))}
      </View>
      <Text variant="label">Colour</Text>
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {[undefined, ...COLOR_NAMES].map((color, index) => (
          <ShapeButton
            key={index}
            role="radio"
            label={color ? COLOR_LABELS[color] : 'Plain'}
            aria-checked={selectedNodes.every(node => node.color === color)}
            shape={selectedNode?.shape ?? 'process'}
            swatch={getSwatch(palette, color)}
            onPress={() => actions.styleSelection({color})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  popoverContent: {padding: spacing.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.xs},
});
