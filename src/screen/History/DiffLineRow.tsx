import {isDiagramBlock} from '@inkleaf/diagram/fields';
import {
  getNumberField,
  type Block,
  type BlockType,
} from '@inkleaf/model/blocks';
import {lazy, Suspense} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {MONOSPACE_FONT_FAMILY} from '../../utils/fonts';
import {spacing} from '../../utils/metrics';
import {isPlayableBlock} from '../Media/playableBlocks';
import {DiffText} from './DiffText';
import type {DiffLine} from './diffVersions';

interface DiffLineRowProps {
  line: DiffLine;
}

const DiagramPicture = lazy(() => import('../Diagram/DiagramPicture'));
const InlinePlayer = lazy(() => import('../Media/InlinePlayer'));

const BLOCK_ICONS: Partial<Record<BlockType, IconName>> = {
  bulletItem: 'circle-small',
  orderedItem: 'pound',
  todo: 'circle-outline',
  quote: 'format-quote-close',
  divider: 'minus',
  table: 'table',
  image: 'image-outline',
  file: 'paperclip',
  flowchart: 'sitemap-outline',
  mindmap: 'file-tree-outline',
  audio: 'music-note-outline',
  video: 'video-outline',
  video_link: 'link-variant',
  prototype_link: 'link-variant',
};

const MONOSPACE_TYPES: readonly BlockType[] = [
  'code',
  'rawMarkdown',
  'sourceLine',
];

function getBlockIcon({type, fields}: Block): IconName | undefined {
  return type === 'todo' && fields.done ? 'check-circle' : BLOCK_ICONS[type];
}

export function DiffLineRow({
  line: {block, status, parts, caption},
}: DiffLineRowProps) {
  const styles = useStyles();
  const icon = getBlockIcon(block);
  const indent = getNumberField(block, 'indent') ?? 0;
  return (
    <View
      style={[
        styles.row,
        styles[status],
        {paddingStart: spacing.sm * (indent + 1)},
      ]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={16} color="textSecondary" />
        </View>
      )}
      <View style={styles.lines}>
        <DiffText
          parts={parts}
          variant={block.type === 'heading' ? 'title' : 'body'}
          style={MONOSPACE_TYPES.includes(block.type) && styles.monospace}
        />
        {isDiagramBlock(block) && (
          <Suspense>
            <DiagramPicture block={block} />
          </Suspense>
        )}
        {isPlayableBlock(block) && (
          <Suspense>
            <InlinePlayer block={block} />
          </Suspense>
        )}
        {caption ? (
          <Text variant="captionLabel" color="primary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: spacing.md,
    flexDirection: 'row',
    gap: 6,
    marginVertical: 3,
    borderStartWidth: 3,
  },
  unchanged: {borderColor: 'transparent'},
  changed: {borderColor: colors.primary},
  added: {borderColor: colors.progress},
  removed: {borderColor: colors.destructive},
  icon: {paddingTop: 2},
  lines: {flex: 1},
  monospace: {fontFamily: MONOSPACE_FONT_FAMILY, fontSize: 13},
}));
