import { requireOptionalNativeModule } from 'expo';
import { PRO_PRODUCT_ID, storeBilling } from '@/device/billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const PAID = { productId: PRO_PRODUCT_ID, isPaid: true };

function storeWith(purchases, methods = {}) {
  const store = {
    getPurchases: async () => purchases,
    purchase: async () => 'finished',
    ...methods,
  };
  requireOptionalNativeModule.mockReturnValue(store);
  return store;
}

test.each([
  ['pro', [PAID]],
  ['pending', [{ ...PAID, isPaid: false }]],
  ['free', [{ ...PAID, productId: 'something.else' }]],
  ['free', []],
])('the status is %s with the purchases %j', async (expected, purchases) => {
  storeWith(purchases);

  expect(await storeBilling.getStatus()).toBe(expected);
});

test('a build without the native module says that the store is unavailable', async () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(await storeBilling.purchase()).toBe('unavailable');
});

test('a store that cannot be reached is a failure, not the free plan', async () => {
  storeWith([], { getPurchases: () => Promise.reject(new Error('offline')) });

  expect(await storeBilling.getStatus()).toBe('failed');
});

test('a cancelled purchase says so', async () => {
  storeWith([], { purchase: async () => 'cancelled' });

  expect(await storeBilling.purchase()).toBe('cancelled');
});

test.each([
  [true, [['token']]],
  [false, []],
])('a purchase with isPaid %s is acknowledged with %j', async (isPaid, calls) => {
  const store = storeWith([{ ...PAID, isPaid, unacknowledgedToken: 'token' }], {
    acknowledge: jest.fn(async () => {}),
  });

  await storeBilling.purchase();

  expect(store.acknowledge.mock.calls).toEqual(calls);
});

test('restoring finds what a sync with the store brings', async () => {
  const purchases = [];
  storeWith(purchases, { sync: async () => purchases.push(PAID) });

  expect(await storeBilling.restore()).toBe('pro');
});
