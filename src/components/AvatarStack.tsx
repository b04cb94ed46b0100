import {StyleSheet, View} from 'react-native';
import {Avatar, type AvatarUser} from './Avatar';
import {Chip} from './Chip';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  maxCount?: number;
}

export function AvatarStack({users, maxCount = 3}: AvatarStackProps) {
  return (
    <View style={styles.stack}>
      {users.slice(0, maxCount).map((user, index) => (
        <View key={user.id} style={index > 0 && styles.overlapping}>
          <Avatar user={user} />
        </View>
      ))}
      {users.length > maxCount && (
        <Chip tone="neutral" label={`+${users.length - maxCount}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {flexDirection: 'row', alignItems: 'center'},
  overlapping: {marginStart: -7},
});
