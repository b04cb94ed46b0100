import {Fragment, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radii, sizes, spacing} from '../../utils/metrics';
import {IconButton} from '../IconButton';
import {openActionMenu} from '../overlay/openActionMenu';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useLocationPath, type NoteLocation} from './noteLocation';

interface BreadcrumbsProps {
  location: NoteLocation;
  onSelect(location: NoteLocation): void;
}

const CHARACTER_WIDTH = 7;
const SEPARATOR_WIDTH = 6;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7ff]/g;

function estimateSegmentWidth(label: string): number {
  const textWidth =
    label.replace(FULL_WIDTH_CHARACTER, '$&$&').length * CHARACTER_WIDTH;
  return (
    Math.max(sizes.touchTarget, textWidth + 2 * spacing.xs) + SEPARATOR_WIDTH
  );
}

/** Returns how many leading segments move to the menu so that the rest fit in `availableWidth`. */
function countCollapsedSegments(
  labels: readonly string[],
  availableWidth: number,
): number {
  const widths = labels.map(estimateSegmentWidth);
  return widths.findIndex(
    (_width, index) =>
      index === widths.length - 1 ||
      widths
        .slice(index)
        .reduce((sum, width) => sum + width, index && sizes.touchTarget) <=
        availableWidth,
  );
}

/** Fills the free width of its row. */
export function Breadcrumbs({location, onSelect}: BreadcrumbsProps) {
  const {fontScale} = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const segments = useLocationPath(location).map(({label, folderId}) => ({
    label,
    onPress: () => onSelect({spaceId: location.spaceId, folderId}),
  }));
  const collapsedCount = countCollapsedSegments(
    segments.map(({label}) => label),
    rowWidth / fontScale,
  );
  return (
    <View
      style={styles.row}
      onLayout={({nativeEvent}) => setRowWidth(nativeEvent.layout.width)}>
      {collapsedCount > 0 && (
        <IconButton
          icon="dots-horizontal"
          label="Show parent folders"
          size={18}
          color="textSecondary"
          onPress={event =>
            openActionMenu(
              {title: 'Go to', actions: segments.slice(0, collapsedCount)},
              event,
            )
          }
          style={styles.menuButton}
        />
      )}
      {segments.slice(collapsedCount).map(({label, onPress}, index) => (
        <Fragment key={index}>
          {collapsedCount + index > 0 && (
            <Text aria-hidden variant="caption" color="textSecondary">
              ›
            </Text>
          )}
          <Touchable
            label={`Go to ${label}`}
            onPress={onPress}
            style={styles.segment}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: -spacing.xs,
  },
  menuButton: {marginHorizontal: -spacing.sm, zIndex: 1},
  segment: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
