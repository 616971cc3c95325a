import { waitFor } from '@testing-library/react-native';

import { classifyError } from '@/services/errors';

import { createEmailAddress } from '../support/addresses';
import { startLocalServer } from '../support/localServer';
import {
  createClientWithToken,
  type Phone,
  startPhone,
  startSignedInPhone,
} from '../support/phones';
import { signIn } from '../support/signIn';

const getStatus = (phone: Phone) => phone.session.store.getState().status;

async function expireSessionWithUnsentEdit() {
  const phone = await startSignedInPhone();
  phone.device.setOnline(false);
  phone.list.addItem({ name: 'Arroz' });
  await createClientWithToken(phone).delete('/api/v1/auth/sessions/current', {});
  phone.device.setOnline(true);
  await phone.syncNow();
  return phone;
}

test('a session resumes after a restart', async () => {
  const phone = await startSignedInPhone();
  await phone.stop();

  expect(getStatus(await startPhone({ device: phone.device }))).toBe('signedIn');
});

test('a visitor is still a visitor after a restart', async () => {
  const phone = await startPhone();
  phone.session.continueAsVisitor();
  await phone.stop();

  expect(getStatus(await startPhone({ device: phone.device }))).toBe('visitor');
});

test("a proxy's 401 page signs nobody out", async () => {
  const phone = await startSignedInPhone();
  await phone.stop();
  const proxy = await startLocalServer((_request, response) => response.writeHead(401).end('<p>'));

  const restarted = await startPhone({ device: phone.device, apiUrl: proxy.url });
  await restarted.syncNow();
  await proxy.stop();

  expect(getStatus(restarted)).toBe('signedIn');
});

test("sign-out removes the user's data from the phone", async () => {
  const phone = await startSignedInPhone();
  phone.list.addItem({ name: 'Arroz' });
  await phone.syncNow();

  await phone.session.signOut();

  await waitFor(() => expect(phone.device.getStoredKeys()).toEqual([]));
});

test('a sign-out that missed the server revokes its session at the next start', async () => {
  const phone = await startSignedInPhone();
  const api = createClientWithToken(phone);
  await phone.stop();
  const failingServer = await startLocalServer((_request, reply) => reply.writeHead(502).end());
  const disconnected = await startPhone({ device: phone.device, apiUrl: failingServer.url });
  await disconnected.session.signOut();
  await disconnected.stop().finally(failingServer.stop);

  await startPhone({ device: phone.device });

  const readSuggestions = () => api.get('/api/v1/suggestions', {});
  await waitFor(async () =>
    expect(await readSuggestions().catch(classifyError)).toBe('session_expired'),
  );
});

describe('an expired session', () => {
  test('signs the phone out and says why', async () => {
    const phone = await expireSessionWithUnsentEdit();

    expect(phone.session.store.getState()).toMatchObject({
      status: 'signedOut',
      endReason: 'session_expired',
    });
  });

  test('keeps unsent edits for the same user', async () => {
    const phone = await expireSessionWithUnsentEdit();

    await signIn(phone, phone.email);

    expect((await startSignedInPhone(phone.email)).getItemNames()).toEqual(['Arroz']);
  });

  test('never sends them as another user', async () => {
    const phone = await expireSessionWithUnsentEdit();

    await signIn(phone, createEmailAddress());

    expect(phone.getItemNames()).toEqual([]);
  });
});
