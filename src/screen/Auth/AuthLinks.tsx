import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, sizes} from '../../utils/metrics';

interface AuthLinksProps {
  /** The last link stands at the card's sharp corner. */
  links: readonly {label: string; onPress(): void}[];
}

export function AuthLinks({links}: AuthLinksProps) {
  return (
    <View style={styles.row}>
      {links.map(({label, onPress}, index) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          style={[styles.link, index === links.length - 1 && styles.lastLink]}>
          <Text variant="smallLabel" color="primary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const LINK_PADDING = 6;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -LINK_PADDING,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: LINK_PADDING,
    borderRadius: radii.pill,
  },
  lastLink: {marginStart: 'auto'},
  label: {fontWeight: '600'},
});
