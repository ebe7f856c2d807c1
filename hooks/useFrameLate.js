import { useEffect, useState } from 'react';

import { afterPaint } from '../utils/afterPaint';

/**
 * `value` as it was a frame ago. React's useDeferredValue may render before that frame is drawn,
 * and takes longer over it in slices.
 */
export function useFrameLate(value) {
  const [late, setLate] = useState(value);
  useEffect(() => (value === late ? undefined : afterPaint(() => setLate(value))), [value, late]);
  return late;
}
