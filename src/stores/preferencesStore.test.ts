import { createPreferences } from './preferencesStore';
import { createMemoryStorage } from '../../test/support/fakeDevice';

const waitForWrites = () => new Promise((resolve) => setTimeout(resolve));

function setUp() {
  const storage = createMemoryStorage();
  const secureStorage = createMemoryStorage();
  return { storage, secureStorage, preferences: createPreferences(storage, secureStorage) };
}

test('preferences survive a restart', async () => {
  const { storage, secureStorage, preferences } = setUp();
  preferences.setAvoidances({ avoidGluten: true });
  preferences.setTheme('dark');
  await waitForWrites();

  const restarted = createPreferences(storage, secureStorage);
  await restarted.load();

  expect(restarted.store.getState()).toMatchObject({
    avoidances: { avoidGluten: true, avoidLactose: false },
    appearance: { theme: 'dark' },
  });
});

test('avoidances never reach ordinary storage', async () => {
  const { storage, preferences } = setUp();

  preferences.setAvoidances({ avoidGluten: true });
  await waitForWrites();

  expect(JSON.stringify([...storage.entries])).not.toContain('avoid');
});

test('a failed save is reported', async () => {
  const { secureStorage, preferences } = setUp();
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('keychain is locked'));

  preferences.setAvoidances({ avoidLactose: true });
  await waitForWrites();

  expect(preferences.store.getState().hasSaveFailed).toBe(true);
});

describe('after a failed read of the avoidances', () => {
  async function restartWithFailedRead() {
    const { storage, secureStorage, preferences } = setUp();
    preferences.setAvoidances({ avoidGluten: true });
    await waitForWrites();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('decryption failed'));
    const restarted = createPreferences(storage, secureStorage);
    await restarted.load();
    return restarted;
  }

  test('the failure is reported', async () => {
    expect((await restartWithFailedRead()).store.getState().hasLoadFailed).toBe(true);
  });

  test('skipping the question or changing the theme does not erase them', async () => {
    const preferences = await restartWithFailedRead();
    preferences.setAvoidances({});
    preferences.setTheme('dark');
    await waitForWrites();

    await preferences.retryLoad();

    expect(preferences.store.getState().avoidances?.avoidGluten).toBe(true);
  });
});
