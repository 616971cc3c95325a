import type { Runtime } from '@/runtime/createRuntime';

import { STUB_URL } from './addresses';
import { readSignInCode } from './signInCode';

export async function signIn(runtime: Runtime, email: string) {
  await runtime.session.requestCode(email, 'en');
  await runtime.session.verifyCode(email, await readSignInCode(STUB_URL, email));
}
