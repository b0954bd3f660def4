import { BILLING_TIMEOUT_MS } from '@/lib/premium/billingTimeout';
import { createPurchaseClient } from '@/lib/premium/purchaseClient';

const resolveAfter = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
const rejectCall = () => Promise.reject(new Error('Store error'));

function createClient(billing) {
  const ownershipChanges = [];
  return {
    client: createPurchaseClient(billing, (isOwned) => ownershipChanges.push(isOwned)),
    ownershipChanges,
  };
}

async function runToCompletion(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

jest.useFakeTimers();

test.each([
  ['purchased', [true]],
  ['pending', []],
  ['refused', []],
  ['unreachable', []],
])('the buy result %s reports the ownership changes %j', async (result, expected) => {
  const { client, ownershipChanges } = createClient({ buy: async () => result });
  await client.buyPremium();
  expect(ownershipChanges).toEqual(expected);
});

test('concurrent calls buy once', async () => {
  const buy = jest.fn(resolveAfter(100, 'purchased'));
  const { client } = createClient({ buy });
  await runToCompletion(Promise.all([client.buyPremium(), client.buyPremium()]));
  expect(buy).toHaveBeenCalledTimes(1);
});

test('buying has no timeout', async () => {
  const { client } = createClient({ buy: resolveAfter(10 * BILLING_TIMEOUT_MS, 'purchased') });
  expect(await runToCompletion(client.buyPremium())).toBe('purchased');
});

describe.each([
  ['rejects', rejectCall],
  ['times out', resolveAfter(BILLING_TIMEOUT_MS + 1, false)],
])('a store that %s', (_name, failCall) => {
  const billing = { getProduct: failCall, restore: failCall, isOwned: failCall };

  test.each(['loadProduct', 'restorePurchase'])('makes %s unreachable', async (method) => {
    expect(await runToCompletion(createClient(billing).client[method]())).toBe('unreachable');
  });

  test('does not remove premium', async () => {
    const { client, ownershipChanges } = createClient(billing);
    await runToCompletion(client.verifyOwnership());
    expect(ownershipChanges).toEqual([]);
  });
});

test('a refund removes premium', async () => {
  const { client, ownershipChanges } = createClient({ isOwned: async () => false });
  await client.verifyOwnership();
  expect(ownershipChanges).toEqual([false]);
});

test('a late "not owned" does not undo a newer purchase', async () => {
  const { client, ownershipChanges } = createClient({
    isOwned: resolveAfter(5000, false),
    buy: async () => 'purchased',
  });
  await runToCompletion(Promise.all([client.verifyOwnership(), client.buyPremium()]));
  expect(ownershipChanges).toEqual([true]);
});
