import type { LimitStore, Usage } from '@lerem/server/limits/store';
import { deleteWhere } from './delete-where';

export function memoryLimitStore(): LimitStore {
  const usages = new Map<string, Usage>();

  return {
    async use(key, now, resetsAt) {
      const earlier = usages.get(key);
      const usage =
        earlier && earlier.resetsAt > now
          ? { ...earlier, used: earlier.used + 1 }
          : { used: 1, resetsAt };
      usages.set(key, usage);
      return usage;
    },

    async giveBack(keys) {
      for (const usage of keys.flatMap(key => usages.get(key) ?? [])) {
        usage.used = Math.max(usage.used - 1, 0);
      }
    },

    clear: async keys => keys.forEach(key => usages.delete(key)),

    async deleteExpired(now) {
      deleteWhere(usages, usage => usage.resetsAt <= now);
    },
  };
}
