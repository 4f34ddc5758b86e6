import { type TokenStore } from '@/services/token-store';

const KEY = 'aaiye.stand-in.session';

/** Each browser window has its own sign-in, so a diner and staff can sit side by side. */
export const windowTokenStore: TokenStore = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (secret) => sessionStorage.setItem(KEY, secret),
  clear: async () => sessionStorage.removeItem(KEY),
};
