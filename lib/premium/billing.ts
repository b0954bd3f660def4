export interface Product {
  productId: string;
  /** Localised by the store, including the currency. */
  price: string;
}

export type BuyResult = 'purchased' | 'pending' | 'refused' | 'unreachable';
export type RestoreResult = 'restored' | 'none';

/** An app store's billing for the one-time premium product. docs/releasing.md has the contract. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<BuyResult>;
  restore(): Promise<RestoreResult>;
  isOwned(): Promise<boolean>;
}
