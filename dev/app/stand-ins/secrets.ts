import type { Secrets } from '@triada/app/ports/secrets';

export const browserSecrets: Secrets = {
  getSecret: (key) => Promise.resolve(localStorage.getItem(`secret:${key}`)),
  setSecret(key, value) {
    localStorage.setItem(`secret:${key}`, value);
    return Promise.resolve();
  },
  deleteSecret(key) {
    localStorage.removeItem(`secret:${key}`);
    return Promise.resolve();
  },
};
