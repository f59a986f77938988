import type { SecureStorage } from '../platform/adapters';
import type { Schemas } from './types';

export const SESSION_KEY = 'session';

/** Keeps the tokens and the account in the phone's secure storage. */
export class SessionStore {
  private session: Schemas['Session'] | null = null;

  constructor(private readonly storage: SecureStorage) {}

  getSession(): Schemas['Session'] | null {
    return this.session;
  }

  async loadSession(): Promise<Schemas['Session'] | null> {
    const json = await this.storage.getItem(SESSION_KEY);
    this.session = json ? JSON.parse(json) : null;
    return this.session;
  }

  async saveSession(session: Schemas['Session']): Promise<void> {
    this.session = session;
    await this.storage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  async clearSession(): Promise<void> {
    this.session = null;
    await this.storage.deleteItem(SESSION_KEY);
  }
}
