import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakeDevice';
import { startSignedInPhone } from '../support/phones';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, setOnline } from '../support/renderApp';

async function openWithBilling(url: string, behavior = 'succeed') {
  const device = createFakeDevice();
  await device.billing.setBehavior(behavior);
  return renderSignedInApp({ url, device });
}

test('choosing a plan changes the price on the button', async () => {
  await openWithBilling('/paywall');
  await screen.findByRole('button', { name: /\/year$/ });

  await fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

  expect(screen.getByRole('button', { name: /\/month$/ })).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'That did not work'],
  ['timeout', 'The store took too long to answer'],
])('a purchase that ends in "%s" says so', async (behavior, expected) => {
  await openWithBilling('/paywall', behavior);

  await pressButton(/^Subscribe for/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a purchase without a connection says that nothing was charged', async () => {
  const { device } = await openWithBilling('/paywall');
  await setOnline(device, false);

  await pressButton(/^Subscribe for/);

  expect(await screen.findByText(/You were not charged. Connect/)).toBeOnTheScreen();
});

test('Restore says when the subscription belongs to another account', async () => {
  const subscriber = await startSignedInPhone();
  await subscriber.subscription.purchase('pro_monthly');
  const device = createFakeDevice();
  device.services.billing = subscriber.device.billing;
  await renderSignedInApp({ url: '/paywall', device });

  await pressButton('Restore subscription');

  expect(await screen.findByText('This subscription belongs to another account')).toBeOnTheScreen();
});

test('a purchase that the server has not confirmed cannot be paid for again', async () => {
  const { device } = await openWithBilling('/paywall');
  const purchase = device.billing.purchase.bind(device.billing);
  jest.spyOn(device.billing, 'purchase').mockImplementation((productId) => {
    device.setOnline(false);
    return purchase(productId);
  });

  await pressButton(/^Subscribe for/);

  await screen.findByText('Your subscription is not confirmed yet');
  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeDisabled();
});

test('a store with no products says that subscriptions are not available', async () => {
  await openWithBilling('/paywall', 'noProducts');

  expect(await screen.findByText('Subscriptions are not available yet')).toBeOnTheScreen();
});

test('subscribing from Account returns there with Pro active', async () => {
  await openWithBilling('/account');

  await pressButton('Subscribe');
  await pressButton(/^Subscribe for/);

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
});

test('Restore in Account says when there is nothing to restore', async () => {
  await openWithBilling('/account');

  await pressButton('Restore subscription');

  expect(await screen.findByText(/No subscription to restore/)).toBeOnTheScreen();
});

test('a link to a Pro screen shows a free user the lock', async () => {
  await openWithBilling('/summary');

  expect(await screen.findByText('This is a Pro feature')).toBeOnTheScreen();
});
