import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../core/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntity} from '../../hooks/useEntity';
import {fixedColors} from '../../utils/colors';
import {formatLongDate} from '../../utils/dateFormats';
import {radii, spacing} from '../../utils/metrics';
import {EntryPhotos} from './EntryPhotos';
import type {JournalEntry} from './journalEntries';

interface TimelineRowProps {
  entry: JournalEntry;
  /** The day above this row. The row starts with its month's name when the month differs. */
  previousDate: string;
}

const BADGE_SIZE = 40;

export function TimelineRow({entry, previousDate}: TimelineRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isGroup = useEntity('spaces', entry.spaceId)?.type === 'group';
  const authorName = useEntity(
    'profiles',
    isGroup ? entry.createdBy : null,
  )?.displayName;
  const date = parseISO(entry.journalDate);
  const defaultTitle = formatLongDate(entry.journalDate);
  const customTitle = entry.title === defaultTitle ? '' : entry.title.trim();
  const excerpt = entry.encrypted ? 'Encrypted' : entry.excerpt;
  return (
    <View style={styles.item}>
      {!isSameMonth(date, parseISO(previousDate)) && (
        <Text variant="captionLabel" color="textSecondary" style={styles.month}>
          {format(date, 'MMMM yyyy')}
        </Text>
      )}
      <Touchable
        label={[`Entry for ${defaultTitle}`, customTitle, authorName]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={excerpt}
        onPress={() => navigation.navigate('Note', {noteId: entry.id})}
        style={styles.row}>
        <View style={styles.badge}>
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.5}>
            {date.getDate()}
          </Text>
        </View>
        <View style={styles.connector} />
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {customTitle || format(date, 'EEEE')}
            </Text>
            {entry.encrypted && (
              <Icon name="lock-outline" size={16} color="primary" />
            )}
          </View>
          {authorName ? (
            <Text variant="caption" color="primary" numberOfLines={1}>
              {authorName}
            </Text>
          ) : null}
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {excerpt}
          </Text>
          {!entry.encrypted && <EntryPhotos noteId={entry.id} />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  item: {paddingHorizontal: spacing.sm, backgroundColor: colors.card},
  month: {padding: spacing.sm, paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    outlineOffset: -2,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderRadius: BADGE_SIZE / 2,
    borderBottomRightRadius: 0,
    backgroundColor: colors.tint,
  },
  connector: {
    width: spacing.md,
    height: 3,
    marginTop: BADGE_SIZE / 2 + 3,
    backgroundColor: fixedColors.timeline,
  },
  content: {
    flex: 1,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
    borderStartWidth: 5,
    borderColor: fixedColors.timeline,
  },
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
}));
