import { act, waitFor } from '@testing-library/react-native';

import { useHistory } from '@/hooks/useHistory';
import { useComparison, useSummary } from '@/hooks/useReports';
import { deviceServices } from '@/runtime/deviceServices';

import { createEmailAddress } from '../support/addresses';
import { createFakeDevice } from '../support/fakeDevice';
import { startPhone, startSignedInPhone } from '../support/phones';
import { renderPhoneHook } from '../support/phoneSteps';
import { seedAccount } from '../support/seedAccount';
import { signIn } from '../support/signIn';

const PRODUCT_ID = 'pro_monthly';

async function startSubscribedPhone() {
  const phone = await startSignedInPhone();
  expect(await phone.subscription.purchase(PRODUCT_ID)).toBe('subscribed');
  return phone;
}

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['timeout', 'timedOut'],
] as const)(
  'the Billing behavior %s ends as %s, without Pro',
  async (behavior, expectedOutcome) => {
    const phone = await startSignedInPhone();
    await phone.device.billing.setBehavior(behavior);

    expect(await phone.subscription.purchase(PRODUCT_ID)).toBe(expectedOutcome);
    expect(phone.isPro()).toBe(false);
  },
);

test('hidden purchases reappear on upgrade', async () => {
  const { email } = await seedAccount({ purchases: [{ daysAgo: 30 }, { daysAgo: 120 }] });
  const phone = await startSignedInPhone(email);
  const { result } = await renderPhoneHook(phone, () => useHistory({}));
  await waitFor(() => expect(result.current.hiddenCount).toBe(1));

  await act(() => phone.subscription.purchase(PRODUCT_ID));

  await waitFor(() => expect(result.current).toMatchObject({ hiddenCount: 0, months: [{}, {}] }));
});

test('a purchase that the server did not hear of is confirmed on reconnect', async () => {
  const phone = await startSignedInPhone();
  const purchase = phone.subscription.purchase(PRODUCT_ID);
  phone.device.setOnline(false);
  expect(await purchase).toBe('notConfirmed');

  phone.device.setOnline(true);

  await waitFor(() => expect(phone.isPro()).toBe(true));
});

test('a cancellation arrives on the next foreground', async () => {
  const phone = await startSubscribedPhone();
  phone.device.background();
  await phone.device.billing.expireSubscription();

  phone.device.foreground();

  await waitFor(() => expect(phone.isPro()).toBe(false));
});

test("Restore does not move a subscription to another user's account", async () => {
  const phone = await startSubscribedPhone();
  await phone.session.signOut();
  await signIn(phone, createEmailAddress());

  expect(await phone.subscription.restore()).toBe('linkedToAnotherAccount');
  expect(phone.isPro()).toBe(false);
});

test('Comparison includes an item that was not sent yet', async () => {
  const phone = await startSubscribedPhone();
  phone.list.addItem({ name: 'Arroz' });

  const { result } = await renderPhoneHook(phone, useComparison);

  await waitFor(() =>
    expect(result.current).toMatchObject({ data: { items: [{ name: 'Arroz' }] } }),
  );
});

test.each([
  ['ready', 'before', -1],
  ['locked', 'at', 0],
])('with Billing unreachable, a cached report is %s %s expiry', async (status, _when, offsetMs) => {
  const phone = await startSubscribedPhone();
  const expiryMs = Date.parse(phone.userData.getState().proExpiresAt!);
  const online = await renderPhoneHook(phone, useSummary);
  await waitFor(() => expect(online.result.current.status).toBe('ready'));
  await online.unmount();
  await phone.stop();
  const { device } = phone;
  await device.billing.setBehavior('unreachable');
  device.setOnline(false);
  device.services.getTimeMs = () => expiryMs + offsetMs;

  const { result } = await renderPhoneHook(await startPhone({ device }), useSummary);

  expect(result.current.status).toBe(status);
});

describe('an app cannot give itself Pro', () => {
  async function startPhoneWithBilling(billing: typeof deviceServices.billing) {
    const device = createFakeDevice();
    device.services.billing = billing;
    const phone = await startPhone({ device });
    await signIn(phone, createEmailAddress());
    return phone;
  }

  test('with the release Billing, which sells and restores nothing', async () => {
    const { subscription } = await startPhoneWithBilling(deviceServices.billing);

    expect(await subscription.getProducts()).toEqual([]);
    expect(await subscription.purchase(PRODUCT_ID)).toBe('failed');
    expect(await subscription.restore()).toBe('nothingToRestore');
  });

  test('with a Billing that claims Pro without a valid token', async () => {
    const entitlement = {
      isPro: true,
      expiresAt: '2099-01-01T00:00:00Z',
      purchaseToken: 'made-up',
    };
    const phone = await startPhoneWithBilling({
      ...deviceServices.billing,
      restore: async () => entitlement,
    });

    expect(await phone.subscription.restore()).toBe('failed');
    expect(phone.isPro()).toBe(false);
  });
});
