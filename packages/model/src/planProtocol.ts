import type {Attachment} from './entities';
import type {Quota} from './quota';

/** The subscriptions that grant Premium. They have the same ids in both stores. */
export const PREMIUM_PRODUCTS = [
  {id: 'premium_monthly', period: 'month'},
  {id: 'premium_yearly', period: 'year'},
] as const;

export const PREMIUM_PRODUCT_IDS: readonly string[] = PREMIUM_PRODUCTS.map(
  product => product.id,
);

/** The `store` of a subscription that the server's operator granted. */
export const OPERATOR_STORE = 'operator';

/** The body of `POST /plan/verify`: a store's proof of a purchase. */
export interface Entitlement {
  /** `apple` or `google`. */
  store: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

/** `GET /plan` and `POST /plan/verify` */
export interface PlanResponse extends Quota {
  /** The one that lasts longest. An operator's has no expiry. */
  subscription: {store: string; expiresAt: string | null} | null;
  /** The stores whose purchases this server can verify. */
  stores: string[];
}

export interface StoredFile {
  attachment: Attachment;
  isEarlierVersion: boolean;
  canDelete: boolean;
}

/** `GET /plan/files`: the largest files that count towards the user's storage. */
export interface LargestFilesResponse {
  files: StoredFile[];
}
