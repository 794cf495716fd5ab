import type { Failure, Result } from '@/model/result';

export interface Product {
  productId: string;
  /** As the store formats it. */
  price: string;
}

export interface Holding {
  productId: string;
  state: 'active' | 'pending' | 'refunded';
  /** Tells the store that it was delivered. Until then Google may refund it and Apple replays it. */
  finish(): Promise<void>;
}

export interface Holdings {
  holdings: Holding[];
  /** Whether a product that is missing is surely not owned. */
  complete: boolean;
}

export type BillingFailure = 'cancelled' | 'offline' | 'failed';
export type PurchaseUpdate = { ok: true; value: Holding } | Failure<BillingFailure>;

/** No call rejects: a failure is a result. */
export interface Billing {
  /** Something the archer must know about this store. */
  readonly notice: string | null;
  getProducts(productIds: string[]): Promise<Result<Product[], BillingFailure>>;
  /** The outcome arrives as a purchase update, which may be much later. */
  purchase(productId: string): void;
  /** Asks quietly what is owned. */
  check(): Promise<Result<Holdings, BillingFailure>>;
  /** The same after syncing with the store account, which may ask the archer to sign in. */
  restore(): Promise<Result<Holdings, BillingFailure>>;
  onPurchaseUpdate(listener: (update: PurchaseUpdate) => void): () => void;
}
