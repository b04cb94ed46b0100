import {
  TOPIC_COMMANDS,
  type TopicCommandName,
} from '@inkleaf/diagram/mindMap/edits';
import type {Topic} from '@inkleaf/diagram/mindMap/mindMap';
import {View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ToolbarPill} from '../../../components/ToolbarPill';
import type {ColorName} from '../../../utils/colors';
import type {TopicActions} from './useMindMap';

interface TopicToolbarProps {
  topic: Topic;
  actions: TopicActions;
}

interface TopicTool {
  name: TopicCommandName;
  label: string;
  icon: IconName;
  color?: ColorName;
}

const TOOLS: readonly TopicTool[] = [
  {
    name: 'addSibling',
    label: 'Add topic',
    icon: 'plus-circle',
    color: 'primary',
  },
  {
    name: 'addChild',
    label: 'Add subtopic',
    icon: 'subdirectory-arrow-right',
    color: 'primary',
  },
  {name: 'outdent', label: 'Outdent', icon: 'format-indent-decrease'},
  {name: 'indent', label: 'Indent', icon: 'format-indent-increase'},
  {name: 'moveUp', label: 'Move up', icon: 'arrow-up'},
  {name: 'moveDown', label: 'Move down', icon: 'arrow-down'},
  {
    name: 'delete',
    label: 'Delete',
    icon: 'trash-can-outline',
    color: 'destructive',
  },
];

export function TopicToolbar({topic, actions}: TopicToolbarProps) {
  // The wrapper keeps the pill from shrinking under a long outline.
  return (
    <View>
      <ToolbarPill label="Topic tools">
        {TOOLS.map(({name, ...buttonProps}) => (
          <IconButton
            key={name}
            {...buttonProps}
            size={22}
            disabled={!TOPIC_COMMANDS[name](topic)}
            onPress={() => actions.runCommand(name, topic.id)}
          />
        ))}
      </ToolbarPill>
    </View>
  );
}
