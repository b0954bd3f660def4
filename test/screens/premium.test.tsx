import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildData, CREATED_AT } from '@/test/support/builders';

import {
  fillFields,
  flushUpdates,
  getFigure,
  openTab,
  pressControl,
  readRecord,
  renderApp,
} from './support/renderApp';

const createBilling = (overrides) => ({
  getProduct: async () => ({ productId: 'lifetime', price: '€7.00' }),
  buy: async () => 'purchased',
  isOwned: async () => false,
  ...overrides,
});

async function openVacationPay(options) {
  const services = await renderApp({ data: buildData(), ...options });
  await openTab('Calculators');
  await pressControl(/Vacation pay/);
  return services;
}

test('a purchase is cached with its product and time', async () => {
  const services = await openVacationPay({ billing: createBilling() });
  await pressControl('Buy for €7.00');
  expect(readRecord(services, 'purchase')).toEqual({
    premium: true,
    productId: 'lifetime',
    verifiedAt: services.getNow().toISOString(),
  });
});

test('a purchase unlocks even if caching it fails', async () => {
  const { storage } = await openVacationPay({ billing: createBilling() });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressControl('Buy for €7.00');
  expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
});

test('cached premium applies while the store does not answer', async () => {
  await openVacationPay({
    data: buildData({ purchase: { premium: true, productId: 'lifetime', verifiedAt: CREATED_AT } }),
    billing: createBilling({ isOwned: () => new Promise(() => undefined) }),
  });
  await fillFields({ 'Gross earnings of the last 13 weeks': '9750' });
  expect(getFigure()).toHaveTextContent('€750.00');
});

test('a pending purchase is rechecked on returning to the app', async () => {
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove: jest.fn() });
  const isOwned = jest.fn(async () => false);
  await openVacationPay({ billing: createBilling({ buy: async () => 'pending', isOwned }) });
  await pressControl('Buy for €7.00');
  isOwned.mockResolvedValue(true);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
  expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
});

test('the ad slot receives the consent and nothing else', async () => {
  const show = jest.fn(() => null);
  await renderApp({ data: buildData({ profile: { adConsent: 'granted' } }), adSlot: { show } });
  expect(show).toHaveBeenLastCalledWith('granted');
});
