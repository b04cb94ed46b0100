import type {NoteSource, NoteSummary} from '@inkleaf/model/entities';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../core/theme';
import {useEntity} from '../../hooks/useEntity';
import {useSyncValue} from '../../hooks/useSyncValue';
import {formatRelativeTime} from '../../utils/dateFormats';
import {typography} from '../../utils/fonts';
import {radii, spacing} from '../../utils/metrics';
import {Chip} from '../Chip';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from '../Touchable';
import {formatDaysLeft, getNoteTitle} from './noteLabels';

interface NoteRowProps extends Pick<
  TouchableProps,
  'ref' | 'tabIndex' | 'onFocus' | 'onPress' | 'onContextMenu'
> {
  note: NoteSummary;
  /** Marks the note that is open beside the list. */
  isOpen?: boolean;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  isFolderShown?: boolean;
  /** Icons after the title. */
  badges?: ReactNode;
}

const MAX_SHOWN_TAG_COUNT = 2;

const SOURCE_LABELS: Record<NoteSource, string | undefined> = {
  manual: undefined,
  web: 'Web clip',
  email: 'By e-mail',
  account: 'Official account',
};

const MAX_FONT_SCALE = 2;
const CHIP_PADDING = 4;
const METADATA_MARGIN = 2;

function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Every row has this height, so a list can place 10,000 rows without measuring them. */
export function useNoteRowHeight(): number {
  const {title, small, caption} = typography;
  const fontScale = useFontScale();
  const textHeight =
    (title.lineHeight + small.lineHeight + caption.lineHeight) * fontScale;
  return (
    Math.ceil(textHeight) + CHIP_PADDING + METADATA_MARGIN + 2 * spacing.gutter
  );
}

function useByline(note: NoteSummary): string {
  const isOwnEdit = useSyncValue(
    'user',
    client => client.getUser().id === note.updatedBy,
  );
  const editorName = useEntity('profiles', note.updatedBy)?.displayName;
  const isPersonal = useEntity('spaces', note.spaceId)?.type === 'personal';
  if (note.deletedAt) {
    return formatDaysLeft(note.deletedAt);
  }
  const ownName = isPersonal ? undefined : 'You';
  const origin =
    SOURCE_LABELS[note.source] ?? (isOwnEdit ? ownName : editorName);
  const time = formatRelativeTime(note.updatedAt);
  return origin ? `${time} · ${origin}` : time;
}

export function NoteRow({
  note,
  isOpen,
  isChecked,
  isFolderShown,
  badges,
  ...touchableProps
}: NoteRowProps) {
  const styles = useStyles();
  const height = useNoteRowHeight();
  const metadataHeight =
    typography.caption.lineHeight * useFontScale() + CHIP_PADDING;
  const byline = useByline(note);
  const folder = useEntity('folders', isFolderShown ? note.folderId : null);
  const title = getNoteTitle(note);
  const excerpt = note.encrypted ? 'Encrypted' : note.excerpt || 'No text';
  const shownTags = note.tags.slice(0, MAX_SHOWN_TAG_COUNT - (folder ? 1 : 0));
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      label={title}
      accessibilityHint={`${byline}. ${excerpt}`}
      aria-checked={isChecked}
      aria-current={isOpen}
      {...touchableProps}
      style={[
        styles.row,
        {height},
        (isChecked ?? isOpen) && styles.highlighted,
      ]}>
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isChecked ? 'primary' : 'textSecondary'}
        />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {badges}
          {note.encrypted && (
            <Icon
              name="lock-outline"
              label="Encrypted"
              size={16}
              color="primary"
            />
          )}
          {note.pinned && (
            <Icon name="pin" label="Pinned" size={16} color="primary" />
          )}
        </View>

        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {excerpt}
        </Text>
        <View style={[styles.line, styles.metadata, {height: metadataHeight}]}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.byline}>
            {byline}
          </Text>
          {folder && (
            <View style={styles.chip}>
              <Chip tone="neutral" icon="folder-outline" label={folder.name} />
            </View>
          )}
          {shownTags.map(tag => (
            <View key={tag} style={styles.chip}>
              <Chip label={tag} />
            </View>
          ))}
          {note.tags.length > shownTags.length && (
            <Text variant="caption" color="textSecondary">
              +{note.tags.length - shownTags.length}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.inset,
    outlineOffset: -2,
    // Shift-click selects rows.
    userSelect: 'none',
  },
  highlighted: {backgroundColor: colors.tint},
  lines: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flex: 1},
  // A chip that does not fit wraps out of view, instead of truncating every item.
  metadata: {flexWrap: 'wrap', overflow: 'hidden', marginTop: METADATA_MARGIN},
  chip: {maxWidth: '45%'},
  byline: {paddingVertical: CHIP_PADDING / 2},
}));
