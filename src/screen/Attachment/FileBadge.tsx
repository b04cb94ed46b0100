import type {AttachmentKind} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {radii} from '../../utils/metrics';
import {FILE_BADGES} from './attachmentLabels';

interface FileBadgeProps {
  kind: AttachmentKind;
}

export function FileBadge({kind}: FileBadgeProps) {
  const {label, color} = FILE_BADGES[kind];
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: color}]}>
      <Text
        variant={label.length > 1 ? 'captionLabel' : 'heading'}
        color="onHeader"
        allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
