import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import { useBack } from '../hooks/useBack';
import { isSheet } from './routes';

// The default would take covered screens out of the layout, and a FlashList that measures its
// rows as empty goes on to draw all of them.
export const PAGE_PRESENTATION = 'transparentModal';

/** Does in a browser what the native stack does: hides or locks a covered screen, and takes Back. */
export default function Scene({ navigation, route, children }) {
  const marker = useRef(null);
  const depth = useNavigationState(({ routes }) =>
    routes.findIndex(({ key }) => key === route.key)
  );
  const cover = useNavigationState(({ routes }) => {
    const above = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
    if (above.length === 0) return null;
    return above.every(({ name }) => isSheet(name)) ? 'sheet' : 'page';
  });
  useBack(depth > 0, () => navigation.goBack());

  const lastFocused = useRef(null);
  useLayoutEffect(() => {
    const scene = marker.current.closest('[aria-hidden="true"]');
    if (!cover || !scene) return undefined;
    scene.inert = true;
    scene.style.visibility = cover === 'page' ? 'hidden' : '';
    return () => {
      scene.inert = false;
      scene.style.visibility = '';
      if (lastFocused.current?.matches('[tabindex="0"]'))
        lastFocused.current.focus({ preventScroll: true });
    };
  }, [cover]);

  return (
    <div
      ref={marker}
      style={{ display: 'contents' }}
      onFocus={({ target }) => (lastFocused.current = target)}>
      {children}
    </div>
  );
}
