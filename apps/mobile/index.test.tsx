import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import './index';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://api.tidelle.test' } } },
}));
// The real module resolves to null for a missing value; jest-expo's mock resolves to undefined.
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual<object>('expo-secure-store'),
  getItemAsync: async () => null,
}));
// Node's SQLite has no cipher, so the version query is answered here.
jest.mock('expo-sqlite', () => {
  const { createMemoryDatabaseFile } = jest.requireActual<
    typeof import('./test/memoryDatabaseFile')
  >('./test/memoryDatabaseFile');
  const file = createMemoryDatabaseFile();
  const prepareAsync = async (statement: string) => ({
    finalizeAsync: jest.fn(),
    executeForRawResultAsync: async (parameters: []) => ({
      getAllAsync: async () =>
        statement === 'PRAGMA cipher_version'
          ? [['4.7.0']]
          : (await file.open()).queryRows(statement, parameters),
    }),
  });
  return {
    deleteDatabaseAsync: file.delete,
    openDatabaseAsync: async () => ({ prepareAsync, closeAsync: jest.fn() }),
  };
});

it('mounts the production entry with its real adapters', async () => {
  const [RootComponent = () => null] = jest
    .mocked(registerRootComponent)
    .mock.calls.map(([component]) => component);

  await render(createElement(RootComponent));

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
