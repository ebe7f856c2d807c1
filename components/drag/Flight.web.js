import { useLayoutEffect, useRef } from 'react';

import { LIFTED_SCALE } from '../../theme/tokens';

const CUBIC = 'cubic-bezier(0.33, 0, 0.67, 0)';

const placed = (x, y, scale) => `translate(${x}px, ${y}px) scale(${scale})`;

/** The browser's compositor moves this layer and runs its animations. */
export default function Flight({ frame, to, travel, ms, testID, children }) {
  const layer = useRef(null);

  useLayoutEffect(() => {
    const { style } = layer.current;
    if (to) {
      style.transition = `transform ${ms}ms ease-out, opacity ${ms}ms ${CUBIC}`;
      style.transform = placed(to.x, to.y, 1 / LIFTED_SCALE);
      style.opacity = 0;
      return undefined;
    }
    const follow = ({ x, y }) => void (style.transform = placed(frame.x + x, frame.y + y, 1));
    follow(travel.get());
    return travel.subscribe(follow);
  }, [frame, to, travel, ms]);

  return (
    <div ref={layer} data-testid={testID} style={{ width: frame.width, willChange: 'transform' }}>
      <div className="lifted" style={{ scale: LIFTED_SCALE, animationDuration: `${ms}ms` }}>
        {children}
      </div>
    </div>
  );
}
