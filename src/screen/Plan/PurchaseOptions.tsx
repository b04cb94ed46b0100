import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import type {StorePlan} from '../../platform/BillingService';
import {useBillingMutations} from './useSubscription';

export function PurchaseOptions({
  storePlans,
}: {
  storePlans: readonly StorePlan[];
}) {
  const {purchase, restore} = useBillingMutations();
  const isBusy = purchase.isPending || restore.isPending;
  return (
    <>
      {storePlans.map(({id, price, period}, index) => (
        <Button
          key={id}
          variant={index === 0 ? 'primary' : 'tinted'}
          label={`Subscribe for ${price} a ${period}`}
          disabled={isBusy}
          isPending={purchase.isPending && purchase.variables === id}
          onPress={() => purchase.mutate(id)}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        Premium renews until you cancel it in the store. If it ends, you keep
        all your notes and files.
      </Text>
      <Button
        variant="text"
        label="Restore purchase"
        disabled={isBusy}
        isPending={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
