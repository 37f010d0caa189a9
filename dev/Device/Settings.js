import { AppError } from '../../src/Core/AppError';

// Other projects served from the same localhost port share this storage.
const KEY_PREFIX = 'splicebook:';

export const settings = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => {
    if (typeof value !== 'string') {
      throw new TypeError(`value for ${key} must be a string: ${typeof value}`);
    }
    try {
      localStorage.setItem(KEY_PREFIX + key, value);
    } catch (error) {
      throw error.name === 'QuotaExceededError'
        ? new AppError('storageFull', {}, error)
        : error;
    }
  },
  removeItems: async keys =>
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key)),
};
