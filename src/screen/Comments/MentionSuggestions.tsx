import type {Mentionable} from '@inkleaf/model/mentions';
import {ScrollView, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../core/theme';
import {radii, sizes, spacing} from '../../utils/metrics';

interface MentionSuggestionsProps {
  people: readonly Mentionable[];
  activePerson: Mentionable;
  onSelect(person: Mentionable): void;
}

export function MentionSuggestions({
  people,
  activePerson,
  onSelect,
}: MentionSuggestionsProps) {
  const styles = useStyles();
  return (
    <ScrollView
      role="menu"
      aria-label="People to mention"
      keyboardShouldPersistTaps="always"
      style={styles.menu}>
      {people.map(person => (
        <Touchable
          key={person.id}
          role="menuitem"
          label={person.displayName}
          onPress={() => onSelect(person)}
          style={[styles.item, person === activePerson && styles.active]}>
          <Avatar user={person} size={26} />
          <View style={styles.lines}>
            <Text variant="label" numberOfLines={1}>
              {person.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {person.email}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  menu: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.inset,
    backgroundColor: colors.card,
  },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  active: {backgroundColor: colors.tint},
  lines: {flex: 1, paddingVertical: spacing.xs},
}));
