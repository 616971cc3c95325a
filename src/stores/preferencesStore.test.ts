import { createMemoryStorage } from '../../test/support/fakeDevice';
import { createPreferences } from './preferencesStore';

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
