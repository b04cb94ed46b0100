import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {ToolbarPill} from '../../../components/ToolbarPill';
import {ExtensionSlot} from '../ExtensionSlot';
import {useEditorEvent, useNote} from '../NoteContext';
import {getMainTools} from './formatTools';
import {LinkDialog} from './LinkDialog';
import {ToolButtons} from './ToolButtons';

interface MainToolbarProps {
  isWide: boolean;
  isFormatBarOpen: boolean;
  onToggleFormatBar(): void;
}

function LinkDialogHost() {
  const [isOpen, setIsOpen] = useState(false);
  useEditorEvent('shortcut', ({name}) => name === 'link' && setIsOpen(true));
  return isOpen && <LinkDialog onClose={() => setIsOpen(false)} />;
}

export function MainToolbar({
  isWide,
  isFormatBarOpen,
  onToggleFormatBar,
}: MainToolbarProps) {
  const {editor} = useNote();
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
      <LinkDialogHost key={editor.id} />
    </>
  );
}
