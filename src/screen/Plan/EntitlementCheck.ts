import {useQuery} from '@tanstack/react-query';
import {usePlatform} from '../../hooks/usePlatform';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {verifyEntitlement} from '../../services/plan.api';

/** Reports a purchase that the server has missed, because it was interrupted or approved later. */
export function EntitlementCheck(): null {
  const {billing} = usePlatform();
  const transport = useTransport();
  const {plan} = useUser();
  useQuery({
    queryKey: ['entitlementCheck'],
    enabled: plan === 'free',
    async queryFn() {
      const entitlement = await billing.currentEntitlement();
      return entitlement && verifyEntitlement(transport, entitlement);
    },
  });
  return null;
}
