import { useCallback, useState } from 'react';

/** A set of ticked ids, a way to flip one, and a way to start again. */
export function useTicks(initialIds) {
  const [ticked, setTicked] = useState(() => new Set(initialIds));
  const toggle = useCallback(
    (id) =>
      setTicked((earlier) => {
        const next = new Set(earlier);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    []
  );
  return { ticked, toggle, reset: (ids) => setTicked(new Set(ids)) };
}
