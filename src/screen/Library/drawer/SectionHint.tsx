import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../utils/metrics';

interface SectionHintProps {
  children: string;
}

/** The text of an empty drawer section. */
export function SectionHint({children}: SectionHintProps) {
  return (
    <Text variant="small" color="textSecondary" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
});
