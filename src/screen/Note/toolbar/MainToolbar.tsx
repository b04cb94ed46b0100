import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {ToolbarPill} from '../../../components/ToolbarPill';
import {ExtensionSlot} from '../ExtensionSlot';
import {useEditorEvent} from '../NoteContext';
import {getMainTools} from './formatTools';
import {LinkDialog} from './LinkDialog';
import {ToolButtons} from './ToolButtons';

interface MainToolbarProps {
  isWide: boolean;
  isFormatBarOpen: boolean;
  onToggleFormatBar(): void;
}

export function MainToolbar({
  isWide,
  isFormatBarOpen,
  onToggleFormatBar,
}: MainToolbarProps) {
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  useEditorEvent(
    'shortcut',
    ({name}) => name === 'link' && setIsLinkDialogOpen(true),
  );
  return (
    <>
      <ToolbarPill label="Editing tools">
        <IconButton
          icon="format-size"
          label="More formatting"
          size={22}
          isActive={isFormatBarOpen}
          onPress={onToggleFormatBar}
        />
        <ToolButtons tools={getMainTools(isWide)} />
        <ExtensionSlot name="ToolbarButtons" />
      </ToolbarPill>
      {isLinkDialogOpen && (
        <LinkDialog onClose={() => setIsLinkDialogOpen(false)} />
      )}
    </>
  );
}
