import { act, waitFor } from '@testing-library/react-native';

import { useHistory } from '@/hooks/useHistory';
import { useIsPro } from '@/hooks/useIsPro';

import { startLocalServer } from '../support/localServer';
import { type Phone, startPhone, startSignedInPhone } from '../support/phones';
import { finishPurchase, renderPhoneHook } from '../support/phoneSteps';
import { seedAccount } from '../support/seedAccount';

const DAY_MS = 24 * 60 * 60_000;

async function renderHistory(phone: Phone) {
  const { result, unmount } = await renderPhoneHook(phone, () => useHistory({}));
  await waitFor(() => expect(result.current.status).toBe('ready'));
  const getPurchases = () => result.current.months.flatMap((month) => month.purchases);
  return { result, unmount, getPurchases };
}

function readStoredQueries({ device, session }: Phone) {
  return device.services.storage.entries.get(`user.${session.store.getState().user?.id}.queries`);
}

function buyRice(phone: Phone, storeName?: string) {
  phone.list.addItem({ name: 'Arroz', pricePaid: '6.90' });
  return finishPurchase(phone, storeName);
}

test("another phone's purchase appears without a refresh", async () => {
  const buyer = await startSignedInPhone();
  const { getPurchases } = await renderHistory(await startSignedInPhone(buyer.email));

  buyRice(buyer);

  await waitFor(() => expect(getPurchases()).toMatchObject([{ total: '6.90', isPending: false }]));
});

test('a confirmed purchase is in the cached History although that was not read again', async () => {
  const phone = await startSignedInPhone();
  await (await renderHistory(phone)).unmount();
  await phone.stop();
  await phone.start();
  const { id } = buyRice(phone);
  await phone.syncNow();
  await waitFor(() => expect(readStoredQueries(phone)).toContain(id));
  await phone.stop();
  const failingServer = await startLocalServer((_request, reply) => reply.writeHead(502).end());

  const restarted = await startPhone({ device: phone.device, apiUrl: failingServer.url });
  const { getPurchases } = await renderHistory(restarted).finally(failingServer.stop);

  expect(getPurchases()).toMatchObject([{ total: '6.90', isPending: false }]);
});

test('a pending merge shows the surviving store', async () => {
  const phone = await startSignedInPhone();
  const [source, target] = [buyRice(phone, 'Buriti Ltda'), buyRice(phone, 'Buriti')];
  await phone.syncNow();
  phone.device.setOnline(false);
  const { getPurchases } = await renderHistory(phone);

  await act(() => phone.stores.mergeStores(source.store.id, target.store.id));

  expect(getPurchases().map(({ store }) => store.name)).toEqual(['Buriti', 'Buriti']);
});

test('the next page adds older purchases', async () => {
  const purchases = Array.from({ length: 35 }, (_, index) => ({ daysAgo: index + 1 }));
  const { email } = await seedAccount({ purchases });
  const { result, getPurchases } = await renderHistory(await startSignedInPhone(email));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(getPurchases()).toHaveLength(35));
});

describe('when Pro expires on an offline phone', () => {
  async function startProPhone() {
    const proExpiresAt = new Date(Date.now() + DAY_MS);
    const purchases = [{ daysAgo: 30 }, { daysAgo: 120 }];
    const { email } = await seedAccount({ purchases, proExpiresAt });
    const phone = await startSignedInPhone(email);
    await (await renderHistory(phone)).unmount();
    await phone.stop();
    phone.device.setOnline(false);
    return { device: phone.device, expiryMs: proExpiresAt.getTime() };
  }

  test('useIsPro flips at that instant', async () => {
    const { device, expiryMs } = await startProPhone();
    let timeMs = expiryMs - 50;
    device.services.getTimeMs = () => timeMs;
    const { result } = await renderPhoneHook(await startPhone({ device }), useIsPro);
    expect(result.current).toBe(true);

    timeMs = expiryMs;

    await waitFor(() => expect(result.current).toBe(false));
  });

  test('cached purchases outside the free window lock', async () => {
    const { device, expiryMs } = await startProPhone();
    device.services.getTimeMs = () => expiryMs;

    const { result, getPurchases } = await renderHistory(await startPhone({ device }));

    expect(getPurchases()).toHaveLength(1);
    expect(result.current.hiddenCount).toBe(1);
  });
});
