import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {
  getEventAnchor,
  Popover,
  type Anchor,
} from '../../../components/overlay/Popover';
import {ToolbarPill} from '../../../components/ToolbarPill';
import type {FlowchartActions} from './FlowchartActions';
import {openConnectMenu} from './menus';
import {StylePicker} from './StylePicker';

interface SelectionToolsProps {
  actions: FlowchartActions;
}

export function SelectionTools({actions}: SelectionToolsProps) {
  const {selectedNode, selectedEdge} = actions;
  const [stylePopover, setStylePopover] = useState<{anchor?: Anchor}>();
  return (
    <>
      <ToolbarPill label="Selection tools">
        {selectedNode && (
          <IconButton
            icon="ray-start-arrow"
            label="Connect to"
            size={22}
            onPress={event => openConnectMenu(actions, selectedNode, event)}
          />
        )}
        {selectedEdge ? (
          <IconButton
            icon="swap-horizontal"
            label="Reverse arrow"
            size={22}
            onPress={() =>
              actions.connectNodes({
                id: selectedEdge.id,
                from: selectedEdge.to,
                to: selectedEdge.from,
              })
            }
          />
        ) : (
          <>
            <IconButton
              icon="palette-outline"
              label="Shape and colour"
              size={22}
              onPress={event =>
                setStylePopover({anchor: getEventAnchor(event)})
              }
            />
            <IconButton
              icon="content-copy"
              label="Duplicate"
              size={20}
              onPress={() => actions.duplicateSelection()}
            />
          </>
        )}
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          size={22}
          color="destructive"
          onPress={() => actions.deleteSelection()}
        />
      </ToolbarPill>
      {stylePopover && (
        <Popover
          title="Shape and colour"
          anchor={stylePopover.anchor}
          onClose={() => setStylePopover(undefined)}>
          <StylePicker actions={actions} />
        </Popover>
      )}
    </>
  );
}
