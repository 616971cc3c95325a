/** The fixture holds the server replies that release 1.0.0 stores. Never edit it. */
import { screen } from '@testing-library/react-native';

import storedQueries from '../fixtures/storedQueries-1.0.0.json';
import { startSignedInPhone } from '../support/phones';
import { renderApp } from '../support/renderApp';
import { seedProPrices } from '../support/seedProPrices';

const PURCHASE_ID = '1c8efcef-8ab7-40bb-bf7c-4bf66fa41573';

async function openUpdatedAppOffline(url) {
  const { email } = await seedProPrices({});
  const { device, session, stop } = await startSignedInPhone(email);
  const userId = session.store.getState().user?.id;
  await stop();
  device.services.appVersion = '9.0.0';

  // A current timestamp keeps the cache within its maximum age.
  const cache = JSON.stringify({ ...storedQueries, timestamp: Date.now() });
  device.services.storage.entries.set(`user.${userId}.queries`, cache);
  device.setOnline(false);
  await renderApp({ device, url });
}

test.each([
  ['History', '/history', 'Buriti'],
  ['a purchase', `/purchase/${PURCHASE_ID}`, 'Arroz'],
  ['Summary', '/summary', 'Buriti'],
  ['Comparison', '/comparison', /R\$\s5,00/],
])('%s opens offline after an update', async (_name, url, expectedText) => {
  await openUpdatedAppOffline(url);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
