import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useSuggestionSources } from '@/hooks/useSuggestionSources';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';

import { startLocalServer } from '../support/localServer';
import { type Phone, startPhone, startSignedInPhone } from '../support/phones';

async function expectSourceNames(phone: Phone, expectedNames: string[]) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeProvider runtime={phone}>{children}</RuntimeProvider>
  );
  const { result, unmount } = await renderHook(useSuggestionSources, { wrapper });
  await waitFor(() => expect(result.current.map(({ name }) => name)).toEqual(expectedNames));
  await unmount();
  await phone.stop();
}

test('bought and added names are still suggested after a restart without the server', async () => {
  const buyer = await startSignedInPhone();
  buyer.list.addItem({ name: 'Pequi', pricePaid: '9.90' });
  const store = buyer.stores.createStore({ name: 'Mercado Buriti' });
  if (store.ok) buyer.checkout.finishPurchase(store.storeId);
  await buyer.syncNow();
  const phone = await startSignedInPhone(buyer.email);
  phone.list.addItem({ name: 'Furrundu' });
  await expectSourceNames(phone, ['Pequi', 'Furrundu']);
  const failingServer = await startLocalServer((_request, reply) => reply.writeHead(502).end());

  const restarted = await startPhone({ device: phone.device, apiUrl: failingServer.url });

  await expectSourceNames(restarted, ['Pequi', 'Furrundu']).finally(failingServer.stop);
});
