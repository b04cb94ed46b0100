import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../../utils/colors';
import {LeafMark} from '../LeafMark';
import {Text} from '../Text';

interface WordmarkProps {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Wordmark({color, style}: WordmarkProps) {
  return (
    <View style={[styles.wordmark, style]}>
      <LeafMark size={16} />
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={styles.name}>
        Inkleaf
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 7},
  name: {fontSize: 18},
});
