import type {Profile} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {useUserColors} from '../hooks/useUserColors';
import {radii} from '../utils/metrics';
import {Text} from './Text';

export type AvatarUser = Pick<Profile, 'id' | 'displayName'>;

interface AvatarProps {
  user: AvatarUser;
  size?: number;
}

export function Avatar({user, size = 28}: AvatarProps) {
  const getUserColor = useUserColors();
  const [initial = '?'] = user.displayName.trim();
  return (
    <View
      accessible
      role="img"
      aria-label={user.displayName}
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: getUserColor(user.id)},
      ]}>
      <Text
        variant="label"
        color="onHeader"
        allowFontScaling={false}
        style={{fontSize: Math.round(size * 0.42), lineHeight: size}}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
