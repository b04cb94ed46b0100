import type {PlanResponse} from '@inkleaf/model/planProtocol';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {openExternalUrl} from '../../components/openExternalUrl';
import {QueryContent} from '../../components/QueryContent';
import {Text} from '../../components/Text';
import {formatShortDate} from '../../utils/dateFormats';
import {PurchaseOptions} from './PurchaseOptions';
import {useSubscriptionQuery} from './useSubscription';

const STORES: Partial<
  Record<string, {deviceName: string; managementUrl: string}>
> = {
  apple: {
    deviceName: 'iPhone',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google: {
    deviceName: 'Android',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

function getSubscribingInstructions(stores: readonly string[]): string {
  const deviceNames = stores.flatMap(store => STORES[store]?.deviceName ?? []);
  return deviceNames.length > 0
    ? `Subscribe or restore a purchase in Inkleaf for ${deviceNames.join(' or ')}. Premium then applies on all your devices.`
    : 'To get Premium, ask the person who runs this Inkleaf server.';
}

function ActiveSubscription({
  store,
  expiresAt,
}: NonNullable<PlanResponse['subscription']>) {
  const managementUrl = STORES[store]?.managementUrl;
  return (
    <>
      <Text color="textSecondary" align="center">
        {expiresAt
          ? `Premium is paid until ${formatShortDate(expiresAt)}.`
          : 'The person who runs this server gave you Premium.'}
      </Text>
      {managementUrl && (
        <Button
          variant="tinted"
          label="Manage subscription"
          trailingIcon="open-in-new"
          onPress={() => openExternalUrl(managementUrl)}
        />
      )}
    </>
  );
}

export function SubscriptionSection() {
  return (
    <QueryContent query={useSubscriptionQuery()}>
      {({subscription, stores, storePlans}) => {
        if (subscription) {
          return <ActiveSubscription {...subscription} />;
        }
        return storePlans.length > 0 ? (
          <PurchaseOptions storePlans={storePlans} />
        ) : (
          <Banner
            tone="primary"
            icon="star-outline"
            message={getSubscribingInstructions(stores)}
          />
        );
      }}
    </QueryContent>
  );
}
