import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../core/theme';
import {radii, sizes, spacing} from '../../utils/metrics';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FolderPickerSheet} from './FolderPickerSheet';
import {useLocationPath, type NoteLocation} from './noteLocation';

interface LocationFieldProps {
  location: NoteLocation;
  /** The picker closes when this resolves, and shows the error when it rejects. */
  onChange(location: NoteLocation): unknown;
}

const LABEL = 'Save to';

/** Shows where new notes go, and opens the folder picker. */
export function LocationField({location, onChange}: LocationFieldProps) {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const path = useLocationPath(location)
    .map(segment => segment.label)
    .join(' › ');
  return (
    <View style={styles.field}>
      <Text variant="label">{LABEL}</Text>
      <Touchable
        label={`${LABEL} ${path}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.pill}>
        <Icon name="folder-outline" size={20} color="primary" />
        <Text numberOfLines={2} style={styles.path}>
          {path}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isPickerOpen && (
        <FolderPickerSheet
          title={LABEL}
          confirmLabel="Choose"
          initialLocation={location}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: spacing.xs},
  pill: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
  },
  path: {flex: 1, minWidth: 0},
}));
