import { waitFor } from '@testing-library/react-native';

import { API_URL } from '../support/addresses';
import { type Phone, startPhone, startSignedInPhone } from '../support/phones';
import { startRecordingProxy } from '../support/recordingProxy';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

async function startUsedPhone(email?: string) {
  const phone = await startSignedInPhone(email);
  phone.preferences.setAvoidances({ avoidGluten: true });
  phone.list.addItem({ name: 'Farinha de mandioca' });
  await phone.products.lookUpProduct(SAMPLE_BARCODES.glutenTag);
  await phone.exportData();
  return phone;
}

function expectClearedPhone({ session, device }: Phone) {
  expect(session.store.getState()).toMatchObject({
    status: 'signedOut',
    endReason: 'account_deleted',
  });
  expect(device.getStoredKeys()).toEqual([]);
}

test('the export is one JSON file, which includes an edit that was not sent yet', async () => {
  const { device } = await startUsedPhone();

  const [fileName, json] = [...device.sharedFiles].flat();

  expect(fileName).toMatch(/^cesta-clara-.*\.json$/);
  expect(JSON.stringify(JSON.parse(json!))).toContain('Farinha de mandioca');
});

test('the exported file is removed at the next start', async () => {
  const phone = await startUsedPhone();
  await phone.stop();

  await startPhone({ device: phone.device });

  expect(phone.device.sharedFiles.size).toBe(0);
});

describe('deleting the account', () => {
  test('leaves nothing on the phone, not even an unsent edit', async () => {
    const phone = await startUsedPhone();
    phone.list.addItem({ name: 'Sal' });

    expect(await phone.session.deleteAccount()).toEqual({ ok: true });

    expectClearedPhone(phone);
  });

  test("clears the user's other phone", async () => {
    const otherPhone = await startUsedPhone();

    await (await startSignedInPhone(otherPhone.email)).session.deleteAccount();

    await waitFor(() => expectClearedPhone(otherPhone));
  });

  test('succeeds when only the reply is lost', async () => {
    const { device, stop } = await startUsedPhone();
    await stop();
    const proxy = await startRecordingProxy(API_URL, 'DELETE /api/v1/account');
    const phone = await startPhone({ device, apiUrl: proxy.url });
    // Without the socket, only the phone's own check can find out.
    device.background();

    const result = await phone.session.deleteAccount().finally(proxy.stop);

    expect(result).toEqual({ ok: true });
    expectClearedPhone(phone);
  });

  test('is refused offline, and loses nothing', async () => {
    const phone = await startUsedPhone();
    phone.device.setOnline(false);

    expect(await phone.session.deleteAccount()).toEqual({ ok: false, code: 'offline' });
    expect(phone.getItemNames()).toEqual(['Farinha de mandioca']);
  });
});
