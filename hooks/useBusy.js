import { useState } from 'react';

import { afterPaint } from '../utils/afterPaint';

/** `whileBusy(work)` has `isBusy` drawn first, for work that would leave a tap unanswered. */
export function useBusy() {
  const [isBusy, setBusy] = useState(false);
  async function whileBusy(work) {
    setBusy(true);
    await new Promise(afterPaint);
    try {
      return await work();
    } finally {
      setBusy(false);
    }
  }
  return { isBusy, whileBusy };
}
