import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildData } from '@/test/support/builders';

import {
  fillFields,
  flushUpdates,
  getFigure,
  pressControl,
  readRecord,
  renderApp,
} from './support/renderApp';

async function renderFilledForm() {
  const services = await renderApp({ data: buildData() });
  await pressControl('Add leave');
  await fillFields({ From: '7.6.2027', To: '11.6.2027' });
  return services;
}

test('a double tap on Save makes one entry', async () => {
  const services = await renderFilledForm();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('Save');
  expect(readRecord(services, 'entries')).toMatchObject([{ days: 5 }]);
});

test('after a failed write, Retry saves the form as it then stands', async () => {
  const { storage } = await renderFilledForm();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Save');
  await fillFields({ To: '8.6.2027' });
  await pressControl('Retry');
  expect(getFigure()).toHaveTextContent('28');
});

test('leaving an edited form asks first', async () => {
  await renderFilledForm();
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('7.6.2027');
});

test('the live count is announced to the screen reader', async () => {
  const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderFilledForm();
  expect(announceText).toHaveBeenCalledWith('5 working days');
});

test('a screen reader action deletes a row', async () => {
  await renderApp({ data: buildData({ entries: [{ from: '2027-05-07' }] }) });
  fireEvent(screen.getByRole('button', { name: /7 May 2027/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
  expect(screen.getByText('No leave recorded yet')).toBeOnTheScreen();
});

test('a day of the year calendar starts an entry', async () => {
  await renderApp({ data: buildData() });
  await pressControl('Calendar 2027');
  await pressControl(/^May 2027/);
  await pressControl(/^Friday 7 May, workday/);
  expect(screen.getByLabelText('From')).toHaveDisplayValue('07.05.2027');
});
