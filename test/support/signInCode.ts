import axios from 'axios';

/** Reads the latest sign-in code that the SMTP sink received for `email`. */
export async function readSignInCode(stubUrl: string, email: string): Promise<string> {
  const response = await axios.get<{ code: string }>(`${stubUrl}/mailbox/latest-code`, {
    params: { email },
  });
  return response.data.code;
}
