import { useState } from 'react';

/** Holds the addition to confirm. `key` changes with each one, which restarts its confirmation. */
export function useLastAddition<Addition>() {
  const [state, setState] = useState<{ addition?: Addition; key: number }>({ key: 0 });
  return {
    ...state,
    showAddition: (addition: Addition) => setState(({ key }) => ({ addition, key: key + 1 })),
    clearAddition: () => setState(({ key }) => ({ key })),
  };
}
