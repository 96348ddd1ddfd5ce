import { useCallback } from 'react';
import type { Profile } from '@lerem/core/api/me';
import type { Outcome } from '../types/failure';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

export function useProfile(): Profile {
  return useWatched(useAccount().profile);
}

export function useRefreshProfile(): () => Outcome {
  const { attempt } = useRuntime().services;
  const { refreshProfile } = useAccount();
  return useCallback(() => attempt(refreshProfile), [attempt, refreshProfile]);
}
