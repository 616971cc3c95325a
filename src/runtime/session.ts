import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type SessionEndReason } from '@/services/api/apiClient';
import { AppError } from '@/services/errors';
import { CREDENTIALS_ENTRY, VISITOR_ENTRY } from '@/services/storage/sessionEntries';
import { createStorageEntry } from '@/services/storage/storageEntry';
import { type SessionActions, type SessionState, SIGNED_OUT_SESSION } from '@/stores/sessionStore';
import type { Credentials } from '@/types/api';

import { openUserScope, type Retention, type UserScope, type UserScopeOptions } from './userScope';

interface SessionOptions extends UserScopeOptions {
  /** Removes what the phone holds outside the user's scope. */
  clearDeviceData(): Promise<void>;
}

export interface Session extends SessionActions {
  store: StoreApi<SessionState>;
  getScope(): UserScope | null;
  /** Throws when nobody is signed in. */
  requireScope(): UserScope;
  /** Resumes the stored session without using the network. */
  load(): Promise<void>;
  /** Releases the running services and keeps the stored session. */
  unload(): Promise<void>;
}

export function createSession(options: SessionOptions): Session {
  const store = createStore(() => SIGNED_OUT_SESSION);
  const publicApi = createApiClient(options.apiUrl);
  const credentialsEntry = createStorageEntry(options.secureStorage, CREDENTIALS_ENTRY);
  const visitorEntry = createStorageEntry(options.storage, VISITOR_ENTRY);
  let active: { scope: UserScope; credentials: Credentials } | null = null;
  let lastClose: Promise<void> | undefined;

  async function closeScope(retention: Retention): Promise<void> {
    if (active !== null) lastClose = active.scope.close(retention);
    active = null;
    await lastClose;
  }

  async function openScope(credentials: Credentials): Promise<UserScope> {
    await closeScope('unsentEdits');
    const scope = await openUserScope(options, credentials, (reason) => {
      if (active?.credentials === credentials) void endSession(reason);
    });
    active = { scope, credentials };
    return scope;
  }

  async function endSession(endReason: SessionEndReason | null): Promise<void> {
    const isDeleted = endReason === 'account_deleted';
    store.setState({ ...SIGNED_OUT_SESSION, endReason });
    await Promise.allSettled([
      closeScope(isDeleted ? 'nothing' : 'unsentEdits'),
      credentialsEntry.write(null),
      visitorEntry.write(null),
      isDeleted ? options.clearDeviceData() : null,
    ]);
  }

  return {
    store,
    getScope: () => active?.scope ?? null,
    requireScope() {
      if (active === null) throw new AppError('session_expired', 'no user is signed in');
      return active.scope;
    },
    unload: () => closeScope('everything'),

    async load() {
      const [credentials, isVisitor] = await Promise.all([
        credentialsEntry.read(),
        visitorEntry.read(),
      ]);
      if (credentials === null) {
        store.setState({ status: isVisitor ? 'visitor' : 'signedOut' });
        return;
      }
      await openScope(credentials);
      store.setState({ status: 'signedIn', user: credentials.user });
    },

    async requestCode(email, language) {
      await publicApi.post('/api/v1/auth/codes', { body: { email, language } });
    },

    async verifyCode(email, code) {
      const credentials = await publicApi.post('/api/v1/auth/sessions', { body: { email, code } });
      await credentialsEntry.write(credentials);
      const scope = await openScope(credentials);
      // An action that was waiting for sign-in must see the list, or it could add a duplicate.
      await scope.engine.syncNow();
      if (active?.scope !== scope) return;
      store.setState({ status: 'signedIn', user: credentials.user, endReason: null });
    },

    async signOut() {
      if (active !== null) {
        // A separate client, because closing the scope aborts that scope's requests.
        const api = createApiClient(options.apiUrl, { token: active.credentials.token });
        void Promise.allSettled([api.delete('/api/v1/auth/sessions/current', {})]);
      }
      await endSession(null);
    },

    continueAsVisitor() {
      if (store.getState().status !== 'signedOut') return;
      store.setState({ status: 'visitor', endReason: null });
      void Promise.allSettled([visitorEntry.write(true)]);
    },
  };
}
