import {SHAPES} from '@inkleaf/diagram/flowchart/flowchart';
import {getSwatch} from '@inkleaf/diagram/palette';
import {IconButton} from '../../../components/IconButton';
import {ToolbarPill} from '../../../components/ToolbarPill';
import {useLayout} from '../../../hooks/useLayout';
import {useDiagramPalette} from '../useDiagramPalette';
import type {FlowchartActions} from './FlowchartActions';
import {openArrangeMenu} from './menus';
import {ShapeButton} from './ShapeButton';
import {SHAPE_NAMES} from './shapeNames';

interface FlowchartToolbarProps {
  actions: FlowchartActions;
  isSelectingArea: boolean;
  onToggleAreaSelection(): void;
}

export function FlowchartToolbar({
  actions,
  isSelectingArea,
  onToggleAreaSelection,
}: FlowchartToolbarProps) {
  const {isDesktop} = useLayout();
  const swatch = getSwatch(useDiagramPalette());
  const isEmpty = actions.geometry.nodes.length === 0;
  return (
    <ToolbarPill label="Flowchart tools">
      {SHAPES.map(shape => (
        <ShapeButton
          key={shape}
          label={`Add ${SHAPE_NAMES[shape].toLowerCase()}`}
          caption={isDesktop ? SHAPE_NAMES[shape] : undefined}
          shape={shape}
          swatch={swatch}
          onPress={() => actions.addNextNode(shape)}
        />
      ))}
      <IconButton
        icon="selection-drag"
        label="Select an area"
        size={22}
        isActive={isSelectingArea}
        disabled={isEmpty}
        onPress={onToggleAreaSelection}
      />
      <IconButton
        icon="keyboard-tab"
        label="Select next"
        size={22}
        disabled={isEmpty}
        onPress={() =>
          actions.selectAdjacentElement(1) || actions.selectElements([])
        }
      />
      <IconButton
        icon="auto-fix"
        label="Arrange"
        size={22}
        disabled={isEmpty}
        onPress={event => openArrangeMenu(actions, event)}
      />
    </ToolbarPill>
  );
}
