import type { SessionActions } from '@/stores/sessionStore';
import axios from 'axios';

import { STUB_URL } from './addresses';

export const TEST_LOGINS = ['empty@example.com', 'free@example.com', 'pro@example.com'];

/** Signs in as any shopper does, and reads the mailed code from the SMTP sink. */
export async function signInAsTestLogin(session: SessionActions, email: string): Promise<void> {
  await session.requestCode(email, 'pt-BR');
  const { data } = await axios.get<{ code: string }>(`${STUB_URL}/mailbox/latest-code`, {
    params: { email },
  });
  await session.signOut();
  await session.verifyCode(email, data.code);
}
