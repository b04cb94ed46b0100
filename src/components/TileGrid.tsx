import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii, spacing} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Tile {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface TileGridProps {
  tiles: readonly Tile[];
}

const LARGE_FONT_SCALE = 1.3;

export function TileGrid({tiles}: TileGridProps) {
  const styles = useStyles();
  const width =
    useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {tiles.map(({label, icon, onPress}) => (
        <View key={label} style={[styles.cell, {width}]}>
          <Touchable
            label={label}
            onPress={() => onPress()}
            style={styles.tile}>
            <Icon name={icon} size={28} color="primary" />
            <Text variant="smallLabel" align="center">
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
  tile: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    gap: 6,
    // A fixed top keeps a row's icons level when one label wraps.
    paddingTop: 19,
    paddingBottom: spacing.gutter,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.tile,
  },
}));
