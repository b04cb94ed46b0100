import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ProgressRingCard} from '../../components/ProgressRingCard';
import {useUser} from '../../hooks/useUser';

export default function StorageCard({children}: PropsWithChildren) {
  const {plan, storageUsedBytes} = useUser();
  const {storageBytes} = PLAN_LIMITS[plan];
  return (
    <View>
      <ProgressRingCard
        label="Storage used"
        progress={storageUsedBytes / storageBytes}
        color={storageUsedBytes >= storageBytes ? 'destructive' : undefined}
        startFigure={{value: formatByteSize(storageUsedBytes), label: 'Used'}}
        endFigure={{
          value: formatByteSize(storageBytes),
          label: plan === 'free' ? 'Free plan' : 'Premium',
        }}>
        {children}
      </ProgressRingCard>
    </View>
  );
}
