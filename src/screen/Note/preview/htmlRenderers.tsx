import {isRightToLeft} from '@inkleaf/model/isRightToLeft';
import {
  TNodeChildrenRenderer,
  useContentWidth,
  type CustomBlockRenderer,
  type CustomTextualRenderer,
  type TNode,
} from '@native-html/render';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {spacing} from '../../../utils/metrics';
import {BODY_LINE_HEIGHT} from './htmlStyles';
import {ImageRenderer} from './ImageRenderer';
import {PreviewAside} from './PreviewAside';
import {PreviewEmbed} from './PreviewEmbed';
import {ASIDE_TAG_NAME, EMBED_TAG_NAME, getBlockId} from './previewHtml';

const MIN_COLUMN_WIDTH = 104;

/** Returns the first `tagName` element on the path through each node's first child. */
function findLeadingNode(
  node: TNode | undefined,
  tagName: string,
): TNode | undefined {
  return !node || node.tagName === tagName
    ? node
    : findLeadingNode(node.children[0], tagName);
}

function getTextContent(node: TNode): string {
  return node.type === 'text'
    ? node.data
    : node.children.map(getTextContent).join('');
}

function ListMarker({item, label}: {item: TNode; label: string}) {
  const checkbox = item.hasClass('task-list-item')
    ? findLeadingNode(item, 'input')
    : undefined;
  if (!checkbox) {
    return (
      <Text aria-hidden style={styles.markerText}>
        {label}
      </Text>
    );
  }
  return 'checked' in checkbox.attributes ? (
    <Icon name="check-circle" label="Done" size={20} color="primary" />
  ) : (
    <Icon
      name="checkbox-blank-circle-outline"
      label="Not done"
      size={20}
      color="textSecondary"
    />
  );
}

/** The library's own lists have neither list roles nor checkboxes. */
const ListRenderer: CustomBlockRenderer = ({tnode}) => {
  const firstNumber = Number(tnode.attributes.start ?? 1);
  return (
    <View role="list">
      {tnode.children.map((item, index) => (
        <View
          key={index}
          role="listitem"
          style={[
            styles.listItem,
            isRightToLeft(getTextContent(item)) && styles.rightToLeftItem,
          ]}>
          <View style={styles.marker}>
            <ListMarker
              item={item}
              label={tnode.tagName === 'ol' ? `${firstNumber + index}.` : '•'}
            />
          </View>
          <View style={styles.listItemContent}>
            <TNodeChildrenRenderer tnode={item} />
          </View>
        </View>
      ))}
    </View>
  );
};

const QuoteRenderer: CustomBlockRenderer = ({TDefaultRenderer, ...props}) => (
  <TDefaultRenderer
    {...props}
    style={[
      props.style,
      isRightToLeft(getTextContent(props.tnode))
        ? styles.rightToLeftQuote
        : styles.quote,
    ]}
  />
);

const TableRenderer: CustomBlockRenderer = ({TDefaultRenderer, ...props}) => {
  const columnCount = findLeadingNode(props.tnode, 'tr')?.children.length ?? 1;
  // A measured width is rounded, and must not cut off the last border.
  const width = Math.max(useContentWidth() - 1, columnCount * MIN_COLUMN_WIDTH);
  return (
    <ScrollView horizontal tabIndex={0}>
      <TDefaultRenderer {...props} style={[props.style, {width}]} />
    </ScrollView>
  );
};

const CodeBlockRenderer: CustomBlockRenderer = ({
  TDefaultRenderer,
  ...props
}) => (
  <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.codeBlock}>
    <TDefaultRenderer {...props} />
  </ScrollView>
);

const EmbedRenderer: CustomBlockRenderer = ({tnode}) => (
  <PreviewEmbed blockId={getBlockId(tnode.attributes)} />
);

const AsideRenderer: CustomTextualRenderer = ({tnode}) => (
  <PreviewAside blockId={getBlockId(tnode.attributes)} />
);

export const HTML_RENDERERS = {
  ul: ListRenderer,
  ol: ListRenderer,
  blockquote: QuoteRenderer,
  table: TableRenderer,
  pre: CodeBlockRenderer,
  img: ImageRenderer,
  // `ListMarker` draws a to-do's checkbox.
  input: () => null,
  [EMBED_TAG_NAME]: EmbedRenderer,
  [ASIDE_TAG_NAME]: AsideRenderer,
};

const styles = StyleSheet.create({
  listItem: {flexDirection: 'row', gap: 6, marginVertical: 1},
  rightToLeftItem: {flexDirection: 'row-reverse'},
  marker: {
    minWidth: 20,
    height: BODY_LINE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markerText: {fontSize: 15},
  listItemContent: {flex: 1},
  quote: {paddingLeft: spacing.md, borderLeftWidth: 3},
  rightToLeftQuote: {paddingRight: spacing.md, borderRightWidth: 3},
  codeBlock: {flexGrow: 1},
});
