import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ACCOUNT_TIMEOUT_MS,
  createApiClient,
  type SessionEndReason,
} from '@/services/api/apiClient';
import type { SessionRevoker } from '@/services/api/sessionRevoker';
import { type ActionResult, AppError, classifyError } from '@/services/errors';
import { CREDENTIALS_ENTRY, VISITOR_ENTRY } from '@/services/storage/sessionEntries';
import { createStorageEntry } from '@/services/storage/storageEntry';
import { type SessionActions, type SessionState, SIGNED_OUT_SESSION } from '@/stores/sessionStore';
import type { Credentials } from '@/types/api';

import { openUserScope, type Retention, type UserScope, type UserScopeOptions } from './userScope';

interface SessionOptions extends UserScopeOptions {
  revoker: SessionRevoker;
  /** Removes what the phone holds outside the user's scope. */
  clearDeviceData(): Promise<void>;
}

export interface Session extends SessionActions {
  store: StoreApi<SessionState>;
  getScope(): UserScope | null;
  /** Throws when nobody is signed in. */
  requireScope(): UserScope;
  /** Deletes the account on the server, then everything on the phone. Never rejects. */
  deleteAccount(): Promise<ActionResult>;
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
  let signedInUser: { scope: UserScope; credentials: Credentials } | null = null;
  let lastClose: Promise<void> | undefined;

  async function closeScope(retention: Retention): Promise<void> {
    if (signedInUser !== null) lastClose = signedInUser.scope.close(retention);
    signedInUser = null;
    await lastClose;
  }

  async function openScope(credentials: Credentials): Promise<UserScope> {
    await closeScope('unsentEdits');
    const scope = await openUserScope(options, credentials, (reason) => {
      if (signedInUser?.credentials === credentials) void endSession(reason);
    });
    signedInUser = { scope, credentials };
    return scope;
  }

  async function endSession(endReason: SessionEndReason | null): Promise<void> {
    store.setState({ ...SIGNED_OUT_SESSION, endReason });
    if (endReason === 'account_deleted') {
      // The credentials go last: if the app is killed now, its next request starts this again.
      await Promise.allSettled([closeScope('nothing'), options.clearDeviceData()]);
    }
    await Promise.allSettled([
      closeScope('unsentEdits'),
      credentialsEntry.write(null),
      visitorEntry.write(null),
      options.fileSharing.removeSharedFiles(),
    ]);
  }

  return {
    store,
    getScope: () => signedInUser?.scope ?? null,
    requireScope() {
      if (signedInUser === null) throw new AppError('session_expired', 'no user is signed in');
      return signedInUser.scope;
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
      if (signedInUser?.scope !== scope) return;
      store.setState({ status: 'signedIn', user: credentials.user, endReason: null });
    },

    async signOut() {
      const revocation =
        signedInUser && options.revoker.revokeToken(signedInUser.credentials.token);
      await Promise.all([revocation, endSession(null)]);
    },

    async deleteAccount() {
      if (signedInUser === null) return { ok: false, code: 'session_expired' };
      if (!options.deviceState.getState().isOnline) return { ok: false, code: 'offline' };
      const { api, engine } = signedInUser.scope;
      try {
        await api.delete('/api/v1/account', { timeoutMs: ACCOUNT_TIMEOUT_MS });
      } catch (error) {
        // If only the reply was lost, this read ends the session as 'account_deleted'.
        await engine.syncNow();
        const isDeleted = store.getState().endReason === 'account_deleted';
        if (!isDeleted) return { ok: false, code: classifyError(error) };
      }
      await endSession('account_deleted');
      return { ok: true };
    },

    continueAsVisitor() {
      if (store.getState().status !== 'signedOut') return;
      store.setState({ status: 'visitor', endReason: null });
      void Promise.allSettled([visitorEntry.write(true)]);
    },
  };
}
