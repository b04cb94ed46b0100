import {Platform, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {fixedColors} from '../../utils/colors';
import {radii, sizes, spacing} from '../../utils/metrics';
import {setSwitcherOpen} from './search.slice';

declare const navigator: {platform: string};

export function HeaderSearchBox() {
  const dispatch = useDispatch();
  return (
    <Touchable
      label="Search notes"
      onPress={() => dispatch(setSwitcherOpen(true))}
      style={styles.box}>
      <Icon name="magnify" size={20} color="onHeaderSecondary" />
      <Text color="onHeaderSecondary" style={styles.label}>
        Search notes
      </Text>
      {Platform.OS === 'web' && (
        <Text color="onHeaderSecondary">
          {/Mac|iP/.test(navigator.platform) ? '⌘ K' : 'Ctrl K'}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 420,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    // The border, in the header's colour, extends the touch target past the pill.
    borderWidth: 3,
    borderColor: fixedColors.header,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.headerInset,
    outlineColor: fixedColors.onHeader,
  },
  label: {flex: 1},
});
