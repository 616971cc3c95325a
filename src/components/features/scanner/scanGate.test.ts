import { createScanGate, RESCAN_GAP_MS } from './scanGate';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('admits a code once while it stays in view', () => {
  const gate = createScanGate();

  const verdicts = Array.from({ length: 20 }, () => {
    jest.advanceTimersByTime(500);
    return gate.admitCode('A');
  });

  expect(verdicts.filter(Boolean)).toHaveLength(1);
});

test('admits a code again after it has left the view', () => {
  const gate = createScanGate();
  gate.admitCode('A');

  jest.advanceTimersByTime(RESCAN_GAP_MS);

  expect(gate.admitCode('A')).toBe(true);
});

test('admits each of two alternating codes once', () => {
  const gate = createScanGate();

  expect(['A', 'B', 'A', 'B'].map(gate.admitCode)).toEqual([true, true, false, false]);
});

test('does not admit a code that stayed in view during a pause', () => {
  const gate = createScanGate();
  gate.admitCode('A');

  jest.advanceTimersByTime(RESCAN_GAP_MS * 3);
  gate.holdCode('A');

  expect(gate.admitCode('A')).toBe(false);
});

test('admits a code that was first seen during a pause', () => {
  const gate = createScanGate();

  gate.holdCode('A');

  expect(gate.admitCode('A')).toBe(true);
});
