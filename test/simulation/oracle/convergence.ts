import type { Outcome } from '../outcome';

function serializeById(elements: readonly { id: string }[]): string {
  const sortedElements = [...elements].sort((first, second) => first.id.localeCompare(second.id));
  return JSON.stringify(sortedElements.map((element) => Object.entries(element).sort()));
}

/** Each phone has sent everything, and shows exactly what the server holds. */
export function* checkConvergence({ phoneStates, snapshot }: Outcome): Generator<string> {
  for (const [phoneName, state] of phoneStates) {
    if (state.pendingOperations.length > 0) {
      yield `Divergence: ${phoneName} still has pending operations (${state.syncErrorCode})`;
    }
    if (
      serializeById(Object.values(state.listItems)) !== serializeById(snapshot.list?.items ?? [])
    ) {
      yield `Divergence: the list items of ${phoneName} differ from the server's`;
    }
    if (serializeById(Object.values(state.stockItems)) !== serializeById(snapshot.stock ?? [])) {
      yield `Divergence: the stock of ${phoneName} differs from the server's`;
    }
    if (serializeById(Object.values(state.stores)) !== serializeById(snapshot.stores ?? [])) {
      yield `Divergence: the stores of ${phoneName} differ from the server's`;
    }
    if (state.listName !== snapshot.list?.name) {
      yield `Divergence: the list name of ${phoneName} differs from the server's`;
    }
  }
}
