import {PLAN_LIMITS} from '@inkleaf/model/limits';
import {useQueryClient} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {useSignOut} from '../../hooks/useSignOut';
import {useUser} from '../../hooks/useUser';
import {spacing} from '../../utils/metrics';
import {LargestFilesCard} from './LargestFilesCard';
import {PlanComparison} from './PlanComparison';
import StorageCard from './StorageCard';
import {SubscriptionSection} from './SubscriptionSection';

export default function PlanScreen() {
  const {plan, storageUsedBytes, displayName, email} = useUser();
  const queryClient = useQueryClient();
  const signOut = useSignOut();
  return (
    <ScreenLayout
      title="Account and plan"
      onRefresh={() => queryClient.invalidateQueries({queryKey: ['plan']})}>
      <StorageCard>
        <View style={styles.content}>
          {storageUsedBytes >= PLAN_LIMITS[plan].storageBytes && (
            <Banner
              tone="warning"
              message="Storage full. You can keep writing, but adding files needs more space."
            />
          )}
          <PlanComparison currentPlan={plan} />
          <SubscriptionSection />
        </View>
      </StorageCard>
      <Card style={styles.account}>
        <ListRow
          title={displayName}
          subtitle={email}
          trailing={
            <Button variant="tinted" label="Sign out" onPress={signOut} />
          }
        />
      </Card>
      <LargestFilesCard />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, marginTop: spacing.sm},
  account: {paddingVertical: spacing.xs},
});
