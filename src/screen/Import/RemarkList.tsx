import type {ImportRemark} from '@inkleaf/model/transferProtocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {TONE_COLORS, type Tone} from '../../components/tones';
import {useTheme} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';

interface RemarkListProps {
  heading: string;
  tone: Tone;
  remarks: readonly ImportRemark[];
}

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 100;

export function RemarkList({heading, tone, remarks}: RemarkListProps) {
  const {colors} = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const {background, foreground} = TONE_COLORS[tone];
  if (remarks.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, {backgroundColor: colors[background]}]}>
      <Text
        variant="label"
        color={foreground}>{`${heading} (${remarks.length})`}</Text>
      {remarks.slice(0, rowCount).map(({title, reason}, index) => (
        <View key={index}>
          <Text selectable>{title}</Text>
          <Text variant="caption">{reason}</Text>
        </View>
      ))}
      {remarks.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.inset},
});
