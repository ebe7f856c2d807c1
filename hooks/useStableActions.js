import { useLayoutEffect, useRef, useState } from 'react';

/** The same functions on every render, each calling its latest namesake, so memoised parts rest. */
export function useStableActions(actions) {
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });
  const [names] = useState(() => Object.keys(actions));
  const [stable] = useState(() =>
    Object.fromEntries(names.map((name) => [name, (...args) => latest.current[name](...args)]))
  );
  return stable;
}
