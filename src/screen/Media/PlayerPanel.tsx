import {getStringField, type Block} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {getEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBrowserBack} from '../../hooks/useBrowserBack';
import {radii, spacing} from '../../utils/metrics';
import {OpenLinkButton} from '../LinkEmbed/OpenLinkButton';
import {useNote} from '../Note/NoteContext';
import {BlockPlayer} from './BlockPlayer';

interface PlayerPanelProps {
  block: Block;
  onClose(): void;
}

export default function PlayerPanel({block, onClose}: PlayerPanelProps) {
  const styles = useStyles();
  const {editor} = useNote();
  const {navigate} = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(block.type === 'prototype_link');
  const link = getEmbedLink(block);
  const attachmentId = getStringField(block, 'attachmentId');
  useAndroidBack(onClose, isExpanded);
  useBrowserBack(onClose, useIsFocused() && isExpanded);

  // Typing must not reach the text that the expanded panel covers.
  useEffect(() => {
    if (isExpanded) {
      editor.runCommand({name: 'blur'});
    }
  }, [editor, isExpanded]);

  return (
    <View
      role="region"
      aria-label="Player"
      style={[styles.panel, isExpanded ? styles.expanded : styles.docked]}>
      <View style={styles.header}>
        <Text variant="label" numberOfLines={1} style={styles.title}>
          {link?.siteName ?? getEmbedLabel(block)}
        </Text>
        <OpenLinkButton block={block} />
        {attachmentId ? (
          <IconButton
            icon="information-outline"
            label="File details"
            size={20}
            onPress={() => {
              onClose();
              navigate('Attachment', {attachmentId});
            }}
          />
        ) : null}
        {block.type !== 'audio' && (
          <IconButton
            icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
            label={isExpanded ? 'Shrink player' : 'Expand player'}
            size={18}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <IconButton
          icon="close"
          label="Close player"
          size={20}
          onPress={onClose}
        />
      </View>
      <BlockPlayer block={block} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {overflow: 'hidden', backgroundColor: colors.inset},
  docked: {
    maxHeight: '55%',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.inset,
  },
  expanded: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    borderRadius: radii.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.gutter,
  },
  title: {flex: 1},
}));
