import type {NoteSummary} from '@inkleaf/model/entities';
import type {SearchResult} from '@inkleaf/model/search/protocol';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {useLocationPath} from '../../components/notes/noteLocation';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../core/theme';
import {useEntity} from '../../hooks/useEntity';
import {formatRelativeTime} from '../../utils/dateFormats';
import {radii, spacing} from '../../utils/metrics';
import {HighlightedText} from './HighlightedText';

interface SearchResultRowProps {
  result: SearchResult;
  /** Marks the row that Enter opens. */
  isActive?: boolean;
  /** Omits the snippet. */
  isCompact?: boolean;
  /** Reduces the spacing. Defaults to `isCompact`. */
  isDense?: boolean;
  onPress(): void;
}

function LocationLine({note}: {note: NoteSummary}) {
  const path = useLocationPath(note).map(segment => segment.label);
  const isMember = useEntity('spaces', note.spaceId) !== undefined;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {formatRelativeTime(note.updatedAt)} ·{' '}
      {isMember ? path.join(' › ') : 'Shared with me'}
    </Text>
  );
}

function AttachmentLine({attachment, highlightRanges, snippet}: SearchResult) {
  const styles = useStyles();
  if (!attachment) {
    return null;
  }
  const {fileName, page} = attachment;
  const name =
    page === null
      ? {text: snippet, ranges: highlightRanges}
      : {text: fileName, ranges: []};
  return (
    <View style={styles.line}>
      <Icon name="paperclip" size={14} color="primary" />
      <HighlightedText
        {...name}
        variant="captionLabel"
        color="primary"
        numberOfLines={1}
        style={styles.shrinking}
      />
      {page !== null && (
        <Text variant="caption" color="primary">{`page\u00a0${page}`}</Text>
      )}
    </View>
  );
}

function getSnippetLine(result: SearchResult, note: NoteSummary | undefined) {
  if (note?.encrypted) {
    return {text: 'Encrypted', ranges: []};
  }
  return result.snippetSource === 'title' || result.attachment?.page === null
    ? {text: note?.excerpt ?? '', ranges: []}
    : {text: result.snippet, ranges: result.highlightRanges};
}

export function SearchResultRow({
  result,
  isActive,
  isCompact,
  isDense = isCompact,
  onPress,
}: SearchResultRowProps) {
  const styles = useStyles();
  const note = useEntity('notes', result.noteId);
  const title = getNoteTitle(result);
  const snippet = getSnippetLine(result, note);
  return (
    <Touchable
      label={title}
      accessibilityHint={snippet.text}
      aria-current={isActive}
      onPress={onPress}
      style={[styles.row, isDense && styles.dense, isActive && styles.active]}>
      <View style={styles.line}>
        <HighlightedText
          text={result.title.trimEnd() || title}
          ranges={result.titleHighlightRanges}
          variant={isCompact ? 'label' : 'title'}
          numberOfLines={1}
          style={styles.shrinking}
        />
        {note?.encrypted && (
          <Icon
            name="lock-outline"
            label="Encrypted"
            size={16}
            color="primary"
          />
        )}
      </View>
      {!note?.encrypted && <AttachmentLine {...result} />}
      {!isCompact && snippet.text !== '' && (
        <HighlightedText
          {...snippet}
          variant="small"
          color="textSecondary"
          numberOfLines={snippet.ranges.length > 0 ? 2 : 1}
        />
      )}
      {note && <LocationLine note={note} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    gap: 2,
    padding: spacing.gutter,
    borderRadius: radii.inset,
    outlineOffset: -2,
  },
  dense: {gap: 0, paddingVertical: spacing.xs},
  active: {backgroundColor: colors.tint},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  shrinking: {flexShrink: 1},
}));
