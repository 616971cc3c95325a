import type { SessionEndReason } from '@/services/api/apiClient';
import type { Language, User } from '@/types/api';

export interface SessionState {
  /** A visitor has chosen to scan without an account. */
  status: 'signedOut' | 'visitor' | 'signedIn';
  user: User | null;
  /** Why the server ended the last session. */
  endReason: SessionEndReason | null;
}

export interface SessionActions {
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Works offline. Unsent edits stay on the phone until the same user signs in again. */
  signOut(): Promise<void>;
  continueAsVisitor(): void;
}

export const SIGNED_OUT_SESSION: SessionState = {
  status: 'signedOut',
  user: null,
  endReason: null,
};
