const STEP_FACTORS = [1, 2, 5, 10];
const TARGET_STEP_COUNT = 3;
const MIN_STEP_CENTS = 10;

/** Returns round ticks, in cents, that enclose all of `prices`, which are in cents too. */
export function getPriceTicks(prices: number[]): number[] {
  const lowest = Math.min(...prices);
  const highest = Math.max(...prices);
  const roughStep = Math.max((highest - lowest) / TARGET_STEP_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = Math.min(
    ...STEP_FACTORS.map((factor) => factor * magnitude).filter((size) => size >= roughStep),
  );
  const firstTick = Math.floor(lowest / step) * step;
  const stepCount = Math.max(1, Math.ceil((highest - firstTick) / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => firstTick + index * step);
}
