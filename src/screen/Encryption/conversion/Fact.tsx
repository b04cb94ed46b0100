import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {spacing} from '../../../utils/metrics';

export function Fact({icon, children}: {icon: IconName; children: string}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="primary" />
      <Text style={styles.text}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
