/** Usage: npm run simulate -- [--seeds COUNT] [--first-seed NUMBER] */
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { simulateSeed } from './simulateSeed';
import { startBackend } from '../support/backend';

const CONCURRENT_SEED_COUNT = 6;

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '100' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const positiveInteger = z.coerce.number().int().positive();
  const seedCount = positiveInteger.parse(values.seeds);
  const firstSeed = positiveInteger.parse(values['first-seed']);
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index).values();
  const totals = { seeds: 0, failedSeeds: 0, edits: 0, checkouts: 0, purchases: 0 };
  const backend = await startBackend();

  // The workers share one iterator, so each seed runs once.
  async function runWorker() {
    for (const seed of seeds) {
      const { violations, trace, journal, outcome } = await simulateSeed(seed, backend);
      totals.seeds += 1;
      totals.edits += journal.edits.length;
      totals.checkouts += journal.checkouts.length;
      totals.purchases += outcome.purchases.length;
      if (violations.length > 0) {
        totals.failedSeeds += 1;
        console.error(
          [`Seed ${seed} failed:`, ...violations, `Steps: ${trace.join(', ')}`].join('\n  '),
        );
      }
      if (totals.seeds % 100 === 0 || totals.seeds === seedCount)
        console.log(JSON.stringify(totals));
    }
  }

  const workers = Array.from({ length: CONCURRENT_SEED_COUNT }, runWorker);
  // Stopping the backend under a running worker would hide the first error behind a network one.
  await Promise.allSettled(workers);
  await backend.stop();
  await Promise.all(workers);
  process.exitCode = totals.failedSeeds === 0 ? 0 : 1;
}

void runSimulation();
