import { randomUUID } from 'node:crypto';

import { type SimulationOptions, simulateSeed } from '../simulation/simulateSeed';
import { API_URL, STUB_URL } from '../support/addresses';

const BACKEND = { apiUrl: API_URL, stubUrl: STUB_URL };
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns the first violation that starts with `kind`, trying one seed after another. */
async function findViolation(kind: string, rewriteBatch: SimulationOptions['rewriteBatch']) {
  for (const seed of SEEDS) {
    const { violations } = await simulateSeed(seed, { ...BACKEND, rewriteBatch });
    const violation = violations.find((each) => each.startsWith(kind));
    if (violation !== undefined) return violation;
  }
  return null;
}

function replaceField(field: string, createValue: () => unknown) {
  return (body: string) =>
    JSON.stringify(JSON.parse(body), (key, value) => (key === field ? createValue() : value));
}

test.each(SEEDS)(
  'two phones converge with no lost edit or duplicate purchase, seed %i',
  async (seed) => {
    const { violations } = await simulateSeed(seed, BACKEND);

    expect(violations).toEqual([]);
  },
);

describe('the oracle', () => {
  test('finds a lost edit when the server cannot measure the clock offset', async () => {
    const hideClockOffset = replaceField('sentAt', () => new Date().toISOString());

    expect(await findViolation('Lost edit', hideClockOffset)).toMatch(/expected/);
  });

  test('finds a duplicate purchase when checkouts do not identify their list items', async () => {
    const hideListItemIds = replaceField('listItemId', randomUUID);

    expect(await findViolation('Duplicate purchase', hideListItemIds)).toMatch(/bought twice/);
  });
});
