import {Text as NativeText, View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';
import {diffWords} from './diffWords';

interface ConflictComparisonProps {
  copyText: string;
  currentText: string | undefined;
}

/** Longer texts are stacked, since the panel's half-width columns hold about 18 characters a line. */
const MAX_SIDE_BY_SIDE_LENGTH = 160;

/** Shows a conflict copy beside the current text, with the words that differ highlighted in each. */
export function ConflictComparison({
  copyText,
  currentText = '',
}: ConflictComparisonProps) {
  const styles = useStyles();
  const parts = diffWords(copyText, currentText);
  const isSideBySide =
    Math.max(copyText.length, currentText.length) <= MAX_SIDE_BY_SIDE_LENGTH;
  const columns = [
    {label: 'Conflict copy', parts: parts.filter(({type}) => type !== 'added')},
    {
      label: 'Current text',
      parts: parts.filter(({type}) => type !== 'removed'),
    },
  ];
  return (
    <View style={[styles.columns, isSideBySide && styles.sideBySide]}>
      {columns.map(column => (
        <View
          key={column.label}
          style={[styles.column, isSideBySide && styles.halfWidth]}>
          <Text variant="captionLabel" color="textSecondary">
            {column.label}
          </Text>
          {column.parts.length === 0 ? (
            <Text variant="small" color="textSecondary">
              Deleted from the note
            </Text>
          ) : (
            <Text selectable variant="small">
              {column.parts.map(({type, text}, index) => (
                <NativeText
                  key={index}
                  style={type !== 'unchanged' && styles.difference}>
                  {text}
                </NativeText>
              ))}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  columns: {gap: 6},
  sideBySide: {flexDirection: 'row'},
  column: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  halfWidth: {flex: 1},
  difference: {backgroundColor: colors.highlight},
}));
