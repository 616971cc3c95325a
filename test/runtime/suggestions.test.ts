import { waitFor } from '@testing-library/react-native';

import { useSuggestionSources } from '@/hooks/useSuggestionSources';

import { startLocalServer } from '../support/localServer';
import { type Phone, startPhone, startSignedInPhone } from '../support/phones';
import { finishPurchase, renderPhoneHook } from '../support/phoneSteps';

async function expectSourceNames(phone: Phone, expectedNames: string[]) {
  const { result, unmount } = await renderPhoneHook(phone, useSuggestionSources);
  await waitFor(() => expect(result.current.map(({ name }) => name)).toEqual(expectedNames));
  await unmount();
  await phone.stop();
}

test('bought and added names are still suggested after a restart without the server', async () => {
  const buyer = await startSignedInPhone();
  buyer.list.addItem({ name: 'Pequi', pricePaid: '9.90' });
  finishPurchase(buyer);
  await buyer.syncNow();
  const phone = await startSignedInPhone(buyer.email);
  phone.list.addItem({ name: 'Furrundu' });
  await expectSourceNames(phone, ['Pequi', 'Furrundu']);
  const failingServer = await startLocalServer((_request, reply) => reply.writeHead(502).end());

  const restarted = await startPhone({ device: phone.device, apiUrl: failingServer.url });

  await expectSourceNames(restarted, ['Pequi', 'Furrundu']).finally(failingServer.stop);
});
