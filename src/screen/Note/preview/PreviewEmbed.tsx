import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import {
  getStringField,
  isEmbedBlockType,
  type Block,
} from '@inkleaf/model/blocks';
import {Image, View} from 'react-native';
import {SvgUri} from 'react-native-svg';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../core/theme';
import {radii, spacing} from '../../../utils/metrics';
import {useNote} from '../NoteContext';
import {useSessionValue} from '../useSessionValue';
import {PreviewAside} from './PreviewAside';
import {useBlockAnnotation} from './useBlockAnnotation';

interface PreviewEmbedProps {
  blockId: string;
}

const DEFAULT_ASPECT_RATIO = 16 / 9;

function EmbedPicture({imageUrl, imageWidth, imageHeight}: EmbedPresentation) {
  const styles = useStyles();
  const aspectRatio =
    imageWidth && imageHeight ? imageWidth / imageHeight : DEFAULT_ASPECT_RATIO;
  return imageUrl ? (
    <View
      aria-hidden
      style={[styles.picture, {aspectRatio, maxWidth: imageWidth}]}>
      {/* Image does not decode SVG on phones. */}
      {imageUrl.startsWith('data:image/svg') ? (
        <SvgUri uri={imageUrl} width="100%" height="100%" />
      ) : (
        <Image
          source={{uri: imageUrl}}
          resizeMode="contain"
          style={styles.fill}
        />
      )}
    </View>
  ) : null;
}

function AnnotatedEmbed({block}: {block: Block}) {
  const styles = useStyles();
  const {dispatchEvent} = useNote().editor;
  const {embed = {}} = useBlockAnnotation(block.id);
  const title =
    embed.title ??
    ['fileName', 'alt', 'url']
      .map(name => getStringField(block, name))
      .find(Boolean) ??
    'Embedded item';
  const detail = embed.warning ?? embed.subtitle;
  const isBareImage = embed.imageUrl !== undefined && embed.title === undefined;
  return (
    <Touchable
      label={`Open ${title}`}
      onPress={() =>
        dispatchEvent({type: 'blockAction', blockId: block.id, action: 'open'})
      }
      style={[styles.embed, !isBareImage && styles.card]}>
      <EmbedPicture {...embed} />
      {!isBareImage && (
        <View style={styles.caption}>
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            {detail ? (
              <Text
                variant="caption"
                color={embed.warning ? 'warning' : 'textSecondary'}>
                {detail}
              </Text>
            ) : null}
          </View>
          <Icon name="chevron-double-right" size={20} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

export function PreviewEmbed({blockId}: PreviewEmbedProps) {
  const {extensions, session} = useNote();
  const block = useSessionValue(session, 'view', () =>
    session.getView().blocks.find(({id}) => id === blockId),
  );
  if (!block || !isEmbedBlockType(block.type)) {
    return null;
  }
  const {type} = block;
  const [Embed = AnnotatedEmbed] = extensions.flatMap(
    ({previewEmbeds}) => previewEmbeds?.[type] ?? [],
  );
  return (
    <>
      <Embed block={block} />
      <PreviewAside blockId={blockId} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  embed: {marginVertical: 6, overflow: 'hidden', borderRadius: radii.inset},
  card: {gap: spacing.sm, padding: spacing.md, backgroundColor: colors.inset},
  picture: {width: '100%', maxHeight: 480, alignSelf: 'center'},
  caption: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
}));
