import type {Plan} from '@inkleaf/model/entities';
import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';

const PLANS = [
  {plan: 'free', name: 'Free'},
  {plan: 'premium', name: 'Premium'},
] as const;

export function PlanComparison({currentPlan}: {currentPlan: Plan}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {PLANS.map(({plan, name}) => {
        const isCurrent = plan === currentPlan;
        const {storageBytes, fileBytes} = PLAN_LIMITS[plan];
        return (
          <View
            key={plan}
            accessible
            style={[styles.tile, isCurrent && styles.currentTile]}>
            <Text variant="label" color={isCurrent ? 'primary' : 'text'}>
              {name}
            </Text>
            <Text variant="display">{formatByteSize(storageBytes)}</Text>
            <Text variant="small">{formatByteSize(fileBytes)} per file</Text>
            {isCurrent && (
              <Text variant="captionLabel" color="primary">
                Your plan
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
    borderColor: colors.control,
  },
  currentTile: {borderColor: colors.primary, backgroundColor: colors.tint},
}));
