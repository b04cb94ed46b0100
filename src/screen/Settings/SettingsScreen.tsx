import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {Text} from '../../components/Text';
import {TileGrid} from '../../components/TileGrid';
import {collectOrderedItems} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFeatures} from '../../hooks/useFeatures';
import {useSignOut} from '../../hooks/useSignOut';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useUser} from '../../hooks/useUser';
import {spacing} from '../../utils/metrics';
import {ConfirmEmailBanner} from './ConfirmEmailPrompts';

export default function SettingsScreen() {
  const features = useFeatures();
  const syncClient = useSyncClient();
  const {navigate} = useAppNavigation();
  const {email} = useUser();
  const signOut = useSignOut();
  const {SettingsCard = Card} =
    features.find(feature => feature.SettingsCard) ?? {};
  const tiles = collectOrderedItems(
    features,
    feature => feature.settingsTiles,
  ).map(({label, icon, route}) => ({
    label,
    icon,
    onPress: () => navigate(...route),
  }));
  return (
    <ScreenLayout onRefresh={() => syncClient.syncNow()}>
      <SettingsCard>
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}>
          Account and settings
        </Text>
        <Text
          variant="small"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          style={styles.email}>
          {email}
        </Text>
        <ConfirmEmailBanner />
        <TileGrid tiles={tiles} />
        <Button
          variant="secondary"
          icon="logout"
          label="Sign out"
          onPress={signOut}
          style={styles.signOut}
        />
      </SettingsCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.xs},
  signOut: {alignSelf: 'center', marginTop: spacing.lg},
  email: {marginBottom: spacing.lg},
});
