import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Omits the products that the store does not offer. */
  getProducts(
    productIds: ReadonlyArray<string>,
  ): Promise<{id: string; price: string}[]>;
  /** Neither property is set if the user cancelled. */
  purchase(productId: string): Promise<{receipt?: string; isPending?: boolean}>;
  /** Returns the receipt of an active subscription. */
  getReceipt(shouldRefresh: boolean): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
