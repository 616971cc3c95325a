import { setImmediate } from 'node:timers/promises';

import * as edits from './editSteps';
import * as faults from './faultSteps';
import { deliverBoth, startFaultyNetwork } from './faultyNetwork';
import { acknowledgeEdits, createJournal } from './journal';
import { readSignInCode } from '../support/signInCode';
import { checkConvergence } from './oracle/convergence';
import { checkEdits } from './oracle/edits';
import { checkPurchases } from './oracle/purchases';
import { checkSharedProducts } from './oracle/sharedProducts';
import { checkStock } from './oracle/stock';
import { collectOutcome } from './outcome';
import { createRandom } from './random';
import { SimulatedPhone } from './simulatedPhone';
import type { Step, StepContext } from './stepContext';
import { addStockedProduct, adjustStock, buyStockedProduct } from './stockSteps';
import { createEmailAddress } from '../support/addresses';

const STEP_COUNT = 50;
const HOUR_MS = 3_600_000;
/**
 * Steps are dated in the past and minutes apart. The server dates an edit by its age, so request
 * latency never reorders two steps, and the oracle knows which edit is the later one.
 */
const STEP_INTERVAL_MS = 300_000;

const FREQUENT_STEPS = [
  edits.addItem,
  edits.enterPrice,
  edits.toggleItem,
  faults.sync,
  faults.sync,
];
const STOCK_STEPS = [adjustStock, adjustStock, buyStockedProduct];
// Sorted, because Jest and tsx order exports differently and a seed must mean the same in both.
const STEPS: Step[] = [
  ...Object.values(edits),
  ...Object.values(faults),
  ...STOCK_STEPS,
  ...FREQUENT_STEPS,
].sort((first, second) => first.name.localeCompare(second.name));

export interface SimulationOptions {
  apiUrl: string;
  stubUrl: string;
  /** Alters each batch on its way to the server, to plant a bug that the oracle must find. */
  rewriteBatch?: (body: string) => string;
}

async function startPhone(name: string, clockOffsetMs: number, options: SimulationOptions) {
  const network = await startFaultyNetwork(options.apiUrl, options.rewriteBatch ?? String);
  const phone = new SimulatedPhone(name, network, clockOffsetMs);
  await phone.runtime.start();
  return phone;
}

function signInPhone({ network, runtime }: SimulatedPhone, email: string, stubUrl: string) {
  return network.runWithTransport(deliverBoth, async () => {
    await runtime.session.requestCode(email, 'en');
    await runtime.session.verifyCode(email, await readSignInCode(stubUrl, email));
  });
}

async function runSteps(seed: number, phones: readonly [SimulatedPhone, SimulatedPhone]) {
  const random = createRandom(seed);
  const journal = createJournal();
  const delayedRequests: StepContext['delayedRequests'] = [];
  const startTimeMs = Date.now() - STEP_COUNT * STEP_INTERVAL_MS;
  const trace: string[] = [];
  for (const phone of phones) addStockedProduct({ phone, timeMs: startTimeMs, journal });
  await setImmediate();

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const [phone, otherPhone] = random.pickInteger(2) === 0 ? phones : [phones[1], phones[0]];
    const timeMs = startTimeMs + stepIndex * STEP_INTERVAL_MS;
    const runStep = random.pickElement(STEPS);
    trace.push(`${stepIndex} ${phone.name} ${runStep.name}`);
    await runStep({ phone, otherPhone, stepIndex, timeMs, random, journal, delayedRequests });
    // Lets the storage write that an edit started complete, as it does long before the next tap.
    await setImmediate();
    for (const { name, runtime } of phones) {
      const isSettled = runtime.userData.getState().pendingOperations.length === 0;
      if (isSettled) acknowledgeEdits(journal, name, timeMs);
    }
  }
  return { journal, trace };
}

/** Runs two phones of one new user, with clocks an hour apart, through random edits and faults. */
export async function simulateSeed(seed: number, options: SimulationOptions) {
  const clockOffsetMs = seed % 2 === 0 ? HOUR_MS : -HOUR_MS;
  const phones = [
    await startPhone('phone A', 0, options),
    await startPhone('phone B', clockOffsetMs, options),
  ] as const;
  try {
    const email = createEmailAddress();
    for (const phone of phones) await signInPhone(phone, email, options.stubUrl);
    const { journal, trace } = await runSteps(seed, phones);
    const outcome = await collectOutcome(phones, journal);
    const violations = [
      ...phones.flatMap(({ network }) => network.serverErrors),
      ...checkConvergence(outcome),
      ...checkEdits(outcome, journal),
      ...checkSharedProducts(outcome, journal),
      ...checkStock(outcome, journal),
      ...checkPurchases(outcome, journal),
    ];
    return { violations, trace, journal, outcome };
  } finally {
    await Promise.all(phones.map(({ runtime }) => runtime.stop()));
    await Promise.all(phones.map(({ network }) => network.stop()));
  }
}
