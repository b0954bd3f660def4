import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/components/App';
import { createIdGenerator } from '@/test/support/builders';
import { createMemoryStorage, encodeData } from '@/test/support/memoryStorage';

const ANIMATION_MS = 1000;

/** Lets pending promises, transitions and sheet animations finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}

/** Renders the whole app with in-memory services. Without `data` it is a first launch. */
export async function renderApp({ data, today = '2027-01-08', ...overrides } = {}) {
  const services = {
    storage: createMemoryStorage(data && encodeData(data)),
    files: { shareFile: jest.fn(), shareText: jest.fn(), pickFile: jest.fn() },
    getNow: () => new Date(`${today}T10:00:00`),
    createId: createIdGenerator(),
    getLanguageCode: () => 'en',
    openUrl: jest.fn(),
    subscribeToNetwork: () => () => undefined,
    ...overrides,
  };
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(name) {
  await pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function getFigure() {
  return screen.getByTestId('hero-figure');
}

export function readRecord({ storage }, name) {
  return JSON.parse(storage.values[`langfrei.${name}`]).data;
}
