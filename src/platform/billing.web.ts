import { failure } from '@/model/result';
import type { Billing } from '@/state/billing';

import { createDemoStore } from './demo-store';

const noStore = async () => failure('cancelled', 'Browsers have no store.');

export function createBilling(): Billing {
  if (process.env.EXPO_PUBLIC_DEMO_STORE === '1') return createDemoStore();
  return {
    notice: 'Browsers have no store. Premium features are sold in the iOS and Android apps.',
    getProducts: noStore,
    purchase: () => undefined,
    check: noStore,
    restore: noStore,
    onPurchaseUpdate: () => () => undefined,
  };
}
