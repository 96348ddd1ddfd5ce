import type { RequestEvidence } from '@lerem/core/api/corrections';
import { useEvidenceQuery } from '../redux/endpoints/evidence';
import type { Remote } from '../types/remote';
import { useRemote } from './useRemote';

export function useEvidence(requestId: string): Remote<RequestEvidence> {
  const query = useEvidenceQuery(requestId);
  return useRemote(query);
}
