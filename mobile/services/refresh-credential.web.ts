import type { refreshCredential as onPhone } from './refresh-credential';

/** The browser holds it in an HttpOnly cookie, which the page can neither read nor write. */
export const refreshCredential: typeof onPhone = {
  isCookie: true,
  read: () => Promise.resolve(undefined),
  keep: () => Promise.resolve(),
};
