import type {TableAction} from '@inkleaf/editor/protocol';
import type {IconName} from '../../../components/Icon';
import {ToolbarPill} from '../../../components/ToolbarPill';
import {useNoteView, useToolbarState} from '../NoteContext';
import type {FormatTool} from './formatTools';
import {ToolButtons} from './ToolButtons';

function createTableTool(
  action: TableAction,
  label: string,
  icon: IconName,
): FormatTool {
  return {label, icon, command: {name: 'editTable', action}};
}

const TABLE_TOOLS = [
  createTableTool('addRowBefore', 'Add row above', 'table-row-plus-before'),
  createTableTool('addRowAfter', 'Add row below', 'table-row-plus-after'),
  createTableTool('deleteRow', 'Delete row', 'table-row-remove'),
  createTableTool(
    'addColumnBefore',
    'Add column before',
    'table-column-plus-before',
  ),
  createTableTool(
    'addColumnAfter',
    'Add column after',
    'table-column-plus-after',
  ),
  createTableTool('deleteColumn', 'Delete column', 'table-column-remove'),
  createTableTool('deleteTable', 'Delete table', 'trash-can-outline'),
];

/** Shown while the cursor is in a table of a rich note. */
export function TableBar() {
  const isRich = useNoteView('format') === 'rich';
  const isInTable = useToolbarState().blockType === 'table';
  return (
    isRich &&
    isInTable && (
      <ToolbarPill label="Table tools">
        <ToolButtons tools={TABLE_TOOLS} />
      </ToolbarPill>
    )
  );
}
