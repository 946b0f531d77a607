import { api, type CurrentUser, type Session } from '@/api/generated';
import type { PersistedValue } from '@/lib/store/persisted-value';
import { preferencesChanged } from '@/lib/store/preferences-slice';
import { sessionEnded, sessionStarted } from '@/lib/store/session-slice';
import { mirrorToStorage } from '@/lib/store/store-mirror';
import type { SyncQueue } from '@/lib/sync/sync-queue';
import { openStoredPreferences, openStoredUser } from './stored-values';
import { openUserData, type SessionDependencies, type UserData } from './user-data';

/** Starts and ends sessions. It is the only holder of the token and of the user's stored data. */
export class SessionManager {
  private readonly storedUser: PersistedValue<{ user: CurrentUser | null }>;
  private userData: UserData | null = null;
  private restoration: Promise<void> | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    this.storedUser = openStoredUser(dependencies.services.keyValueStorage);
  }

  /** Starts from the stored session, with no network request. Only the first call reads storage. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadStoredSession();
    return this.restoration;
  }

  async signIn(session: Session): Promise<void> {
    // The stored user is replaced first, so that a kill never pairs this token with another user's queue.
    const isUserStored = await this.storedUser.save({ user: session.user }).then(
      () => true,
      () => false,
    );
    if (isUserStored) await this.dependencies.services.tokenStorage.writeToken(session.token);
    await this.openSession(session);
  }

  /** Works offline too; the server's session then expires unused. */
  async signOut(): Promise<void> {
    void this.dependencies.httpClient.sendRequest({ method: 'POST', url: '/auth/sign-out' });
    await this.closeSession({ isExpired: false });
  }

  expireSession(): Promise<void> {
    return this.closeSession({ isExpired: true });
  }

  /** The queue of the latest session, which refuses writes once that session has ended. */
  getSyncQueue(): SyncQueue {
    if (!this.userData) throw new Error('getSyncQueue was called without a session');
    return this.userData.syncQueue;
  }

  async flushStorage(): Promise<void> {
    await this.userData?.flush();
  }

  private async loadStoredSession(): Promise<void> {
    const { store, services } = this.dependencies;
    // A kill during an import or a share leaves that file in the cache.
    services.documents.deleteCachedFiles().catch(console.error);
    const storedPreferences = openStoredPreferences(services.keyValueStorage);
    const [preferences, stored, token] = await Promise.all([
      storedPreferences.load(),
      this.storedUser.load(),
      services.tokenStorage.readToken().catch(() => null),
    ]);
    if (preferences.status === 'loaded') store.dispatch(preferencesChanged(preferences.state));
    mirrorToStorage(store, {
      select: (state) => state.preferences,
      save: storedPreferences.save,
      delayMs: 0,
    });
    mirrorToStorage(store, {
      select: (state) => state.session.user,
      save: (user) => this.storedUser.save({ user }),
      delayMs: 0,
    });

    if (token && stored.status === 'loaded' && stored.state.user) {
      await this.openSession({ token, user: stored.state.user });
      return;
    }
    // An iOS keychain entry survives a reinstall, which the stored user does not.
    if (stored.status === 'missing')
      await Promise.allSettled([services.tokenStorage.deleteToken()]);
    store.dispatch(sessionEnded({ isExpired: false }));
  }

  private async openSession({ token, user }: Session): Promise<void> {
    this.userData = await openUserData(this.dependencies, user.id);
    this.dependencies.httpClient.setToken(token);
    this.dependencies.store.dispatch(sessionStarted(user));
    void this.userData.syncQueue.flushSyncQueue();
  }

  private async closeSession(reason: { isExpired: boolean }): Promise<void> {
    const { store, httpClient, services } = this.dependencies;
    if (!httpClient.hasToken()) return;
    httpClient.setToken(null);
    await Promise.allSettled([
      services.tokenStorage.deleteToken(),
      services.documents.deleteCachedFiles(),
      this.userData?.close(),
    ]);
    store.dispatch(sessionEnded(reason));
    store.dispatch(api.util.resetApiState());
  }
}
