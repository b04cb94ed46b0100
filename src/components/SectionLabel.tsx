import {StyleSheet} from 'react-native';
import {spacing} from '../utils/metrics';
import {Text} from './Text';

interface SectionLabelProps {
  children: string;
}

/** The small heading above a group of navigation rows. */
export function SectionLabel({children}: SectionLabelProps) {
  return (
    <Text
      role="heading"
      variant="captionLabel"
      color="textSecondary"
      style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: 2,
  },
});
