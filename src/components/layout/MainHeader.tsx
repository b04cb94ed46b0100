import {DrawerActions, useNavigation} from '@react-navigation/native';
import {Suspense, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {collectOrderedItems} from '../../core/AppFeature';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useFeatures} from '../../hooks/useFeatures';
import {useLayout} from '../../hooks/useLayout';
import {radii, sizes, spacing} from '../../utils/metrics';
import {getSpaceLabel} from '../../utils/spaces';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {HeaderBar} from './HeaderBar';
import {SpaceSwitcher} from './SpaceSwitcher';
import {Wordmark} from './Wordmark';

/** The wordmark and the space switcher; on desktop, the features' header items stand between them. */
export function MainHeader() {
  const navigation = useNavigation();
  const {isDesktop} = useLayout();
  const {width} = useWindowDimensions();
  const spaceLabel = getSpaceLabel(useCurrentSpace().space);
  const items = collectOrderedItems(
    useFeatures(),
    feature => feature.headerItems,
  );
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <HeaderBar>
      {!isDesktop && (
        <IconButton
          icon="menu"
          label="Open menu"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
      <Wordmark color="onHeader" style={isDesktop && styles.desktopWordmark} />
      {isDesktop && (
        <Suspense>
          {items.map(({Component}, index) => (
            <Component key={index} />
          ))}
        </Suspense>
      )}
      <View style={styles.end}>
        <Touchable
          label={`Switch space, ${spaceLabel}`}
          aria-expanded={isSwitcherOpen}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.switcher}>
          <Text
            variant="title"
            color="onHeader"
            numberOfLines={1}
            style={styles.spaceLabel}>
            {spaceLabel}
          </Text>
          <Icon name="chevron-double-down" size={20} color="onHeader" />
        </Touchable>
      </View>
      {isSwitcherOpen && (
        <SpaceSwitcher
          anchor={{x: width, y: sizes.header}}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  desktopWordmark: {flex: 1, paddingStart: spacing.gutter},
  end: {flex: 1, alignItems: 'flex-end', paddingStart: spacing.gutter},
  switcher: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
  },
  spaceLabel: {flexShrink: 1, fontSize: 16},
});
