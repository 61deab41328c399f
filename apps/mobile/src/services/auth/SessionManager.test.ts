import { createMemoryDatabaseFile } from '../../../test/memoryDatabaseFile';
import { createMemorySecureStorage } from '../../../test/memorySecureStorage';
import { LocalDatabase } from '../../database/LocalDatabase';
import { SessionManager } from './SessionManager';

it('runs the erase handlers when removing the token fails', async () => {
  const session = new SessionManager(new LocalDatabase(createMemoryDatabaseFile()), {
    ...createMemorySecureStorage(),
    removeItem: () => Promise.reject(new Error('keychain failed')),
  });
  const eraseHandler = jest.fn();
  session.addEraseHandler(eraseHandler);

  await expect(session.eraseLocalData()).rejects.toThrow('keychain failed');

  expect(eraseHandler).toHaveBeenCalled();
});
