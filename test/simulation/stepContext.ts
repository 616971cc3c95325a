import type { Journal } from './journal';
import type { Random } from './random';
import type { SimulatedPhone } from './simulatedPhone';

export interface StepContext {
  phone: SimulatedPhone;
  otherPhone: SimulatedPhone;
  /** Goes into names and amounts, so that each value can be traced to one step. */
  stepIndex: number;
  timeMs: number;
  random: Random;
  journal: Journal;
  /** Requests that are still in the network, and that their phone has given up on. */
  delayedRequests: (() => Promise<unknown>)[];
}

export type Step = (context: StepContext) => void | Promise<void>;

export function swapPhones(context: StepContext): StepContext {
  return { ...context, phone: context.otherPhone, otherPhone: context.phone };
}
