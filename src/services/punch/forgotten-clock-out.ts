import type { Account } from '../account';
import { proposePunch } from './proposal';

export const proposeClockOut = (account: Account, at: number, note: string) =>
  proposePunch(account, { kind: 'out', at, note });
