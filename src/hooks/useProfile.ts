import type { Profile } from '@lerem/core/api/me';
import { useAccount } from './useAccount';
import { useWatched } from './useWatched';

export function useProfile(): Profile {
  return useWatched(useAccount().profile);
}
