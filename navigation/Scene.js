export const PAGE_PRESENTATION = 'card';

/** On a phone the native stack covers one screen with the next, and handles Back. */
export default function Scene({ children }) {
  return children;
}
