import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../utils/metrics';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useLocationPath, type NoteLocation} from './noteLocation';

interface BreadcrumbsProps {
  location: NoteLocation;
  onSelect(location: NoteLocation): void;
}

const MAX_SEGMENT_COUNT = 3;

export function Breadcrumbs({location, onSelect}: BreadcrumbsProps) {
  const segments = useLocationPath(location);
  return (
    <View style={styles.row}>
      {segments.slice(-MAX_SEGMENT_COUNT).map(({label, folderId}, index) => (
        <Fragment key={folderId}>
          {index > 0 && (
            <Text aria-hidden variant="caption" color="textSecondary">
              ›
            </Text>
          )}
          <Touchable
            label={`Go to ${label}`}
            onPress={() => onSelect({spaceId: location.spaceId, folderId})}
            style={styles.segment}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}>
              {index === 0 && segments.length > MAX_SEGMENT_COUNT ? '…' : label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: -spacing.xs,
  },
  segment: {
    flexShrink: 1,
    minWidth: 24,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
