import type { Account, Session } from '@tidelle/api-client';
import { createStore } from 'zustand';

import type { LocalDatabase } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/localValues';
import type { SecureStorage } from '../storage/secureStorage';

const OWNER_ACCOUNT: LocalValue<Account | null> = { key: 'ownerAccount', defaultValue: null };

interface SessionState {
  /** The owner of the local database, or `null` when signed out. */
  account: Account | null;
  /** `null` with an account means that the session ended and local data remains usable. */
  token: string | null;
}

type EraseHandler = () => Promise<void> | void;

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ account: null, token: null }));
  private readonly eraseHandlers = new Set<EraseHandler>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly secureStorage: SecureStorage,
  ) {}

  async restoreSession(): Promise<void> {
    const account = await this.readOwner();
    // The iOS keychain survives an uninstall, so a token without an owner is obsolete.
    if (!account) await this.secureStorage.removeItem('sessionToken');
    this.store.setState({ account, token: await this.secureStorage.getItem('sessionToken') });
  }

  isOwnedByOtherAccount(accountId: string): boolean {
    const { account } = this.store.getState();
    return account !== null && account.id !== accountId;
  }

  /** Erases another owner's local data first; the caller obtains confirmation. */
  async startSession({ account, token }: Session): Promise<void> {
    // The stored owner is read because a failed erasure leaves data without a signed-in account.
    const owner = await this.readOwner();
    if (owner && owner.id !== account.id) await this.eraseLocalData();
    await this.secureStorage.removeItem('rejectedToken');
    await this.secureStorage.setItem('sessionToken', token);
    await this.database.write((queries) => writeLocalValue(queries, OWNER_ACCOUNT, account));
    this.store.setState({ account, token });
  }

  /** Ignores an `account` that is not the current owner. */
  async cacheAccount(account: Account): Promise<void> {
    const isOwner = () => this.store.getState().account?.id === account.id;
    if (isOwner())
      await this.database.write((queries) => writeLocalValue(queries, OWNER_ACCOUNT, account));
    if (isOwner()) this.store.setState({ account });
  }

  /** The token is kept only so that the server can later report `account_deleted` for it. */
  async rejectToken(token: string): Promise<void> {
    this.store.setState({ token: null });
    await this.secureStorage.setItem('rejectedToken', token);
    await this.secureStorage.removeItem('sessionToken');
  }

  /** Signs out locally: erases the database, then removes the tokens and runs every erase handler. */
  async eraseLocalData(): Promise<void> {
    const eraseHandlers = [...this.eraseHandlers];
    this.store.setState({ account: null, token: null });
    await this.database.erase();
    // These run concurrently, so one failure does not leave the other data for the next account.
    await Promise.all([
      this.secureStorage.removeItem('sessionToken'),
      this.secureStorage.removeItem('rejectedToken'),
      ...eraseHandlers.map(async (handler) => handler()),
    ]);
  }

  /** Registers cleanup for user data outside the database, such as files and notifications. */
  addEraseHandler(handler: EraseHandler): () => void {
    this.eraseHandlers.add(handler);
    return () => this.eraseHandlers.delete(handler);
  }

  private readOwner(): Promise<Account | null> {
    return this.database.read((queries) => readLocalValue(queries, OWNER_ACCOUNT));
  }
}
