import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the production web build on a free loopback port. */
export async function serveBuild(folder = 'dist') {
  const server = createServer(sirv(folder));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};
export const TABLET = { ...PHONE, viewport: { width: 1024, height: 768 } };

/** Fills the site's storage from a page that does not run the app. */
export async function fillStorage(page, url, entries) {
  await page.goto(`${url}metadata.json`);
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries
  );
}

/** Sets the browser's font size and the page's direction, before the app reads them. */
export const setTextAndDirection = (page, { textScale = 1, direction = 'ltr' } = {}) =>
  page.addInitScript(
    ([fontSize, dir]) => {
      const observer = new MutationObserver(() => {
        if (!document.documentElement) return;
        document.documentElement.style.fontSize = fontSize;
        document.documentElement.dir = dir;
        observer.disconnect();
      });
      observer.observe(document, { childList: true });
    },
    [`${100 * textScale}%`, direction]
  );
