import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useNote, useToolbarState} from '../NoteContext';
import {isToolActive, isToolDisabled, type FormatTool} from './formatTools';

interface ToolButtonsProps {
  tools: readonly FormatTool[];
}

export function ToolButtons({tools}: ToolButtonsProps) {
  const {editor} = useNote();
  const state = useToolbarState();

  function runTool({command}: FormatTool) {
    if (command.name === 'editLink') {
      editor.dispatchEvent({type: 'shortcut', name: 'link'});
    } else {
      editor.runCommand(command);
    }
  }

  return tools.map(tool => (
    <IconButton
      key={tool.label}
      icon={tool.icon}
      label={tool.label}
      size={22}
      isActive={isToolActive(tool, state)}
      disabled={isToolDisabled(tool, state)}
      onPress={() => runTool(tool)}
      style={styles.button}
    />
  ));
}

// The pill clips its content, so the focus ring is drawn inside the button.
const styles = StyleSheet.create({button: {flexShrink: 1, outlineOffset: -2}});
