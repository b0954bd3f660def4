import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildData } from '@/test/support/builders';
import { createMemoryStorage, encodeData } from '@/test/support/memoryStorage';

import {
  fillFields,
  flushUpdates,
  getFigure,
  openTab,
  pressControl,
  renderApp,
} from './support/renderApp';

async function selectSecondState() {
  // iOS shows the picker wheel in a sheet; Android shows the picker in place.
  const wheelButton = screen.queryByRole('button', { name: 'Federal state' });
  if (wheelButton) await pressControl('Federal state');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'DE-BY', 2);
  if (wheelButton) await pressControl('Done');
}

test('a new user onboards in Bavaria and books a bridge day', async () => {
  await renderApp();
  await selectSecondState();
  await fillFields({ 'Contractual days per year': '30' });
  await pressControl('Get started');
  await pressControl('Decline ads');
  await openTab('Planner');
  await pressControl('Book: 7 May 2027');
  await openTab('Overview');
  expect(getFigure()).toHaveTextContent('29');
});

test.each([
  ['de', 'Noch kein Urlaub eingetragen'],
  ['fr', 'No leave recorded yet'],
])('the device language %s shows "%s"', async (languageCode, expected) => {
  await renderApp({ data: buildData(), getLanguageCode: () => languageCode });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Holidays', '26 March'],
  ['Planner', '1 → 5'],
  ['Calculators', '20'],
  ['Settings', '5 days'],
])('the %s tab leads with %s', async (tab, expected) => {
  await renderApp({ data: buildData() });
  await openTab(tab);
  expect(getFigure()).toHaveTextContent(expected);
});

test('a failed read offers Retry instead of onboarding', async () => {
  const storage = createMemoryStorage(encodeData(buildData()));
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ storage });
  await pressControl('Retry');
  expect(getFigure()).toHaveTextContent('30');
});

test('the readable records can be kept when one is damaged', async () => {
  const values = encodeData(buildData({ entries: [{ from: '2027-05-07' }] }));
  await renderApp({ storage: createMemoryStorage({ ...values, 'langfrei.purchase': '{' }) });
  await pressControl('Keep what is readable');
  await pressControl('Continue');
  expect(getFigure()).toHaveTextContent('29');
});

test('a crash while rendering shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const show = jest.fn(() => {
    throw new Error('Render error');
  });
  await renderApp({ data: buildData({ profile: { adConsent: 'granted' } }), adSlot: { show } });
  show.mockImplementation(() => null);
  await pressControl('Back to the app');
  expect(getFigure()).toHaveTextContent('30');
});

test('returning to the app refreshes the date', async () => {
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove: jest.fn() });
  const getNow = jest.fn(() => new Date(2027, 11, 31, 12));
  await renderApp({ data: buildData(), getNow });
  getNow.mockImplementation(() => new Date(2028, 0, 2, 12));
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
  expect(screen.getByText('Leave account 2028')).toBeOnTheScreen();
});
