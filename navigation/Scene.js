export const PLATFORM_PAGE_OPTIONS = {};

/** On a phone the native stack covers one screen with the next, and handles Back. */
export default function Scene({ children }) {
  return children;
}
