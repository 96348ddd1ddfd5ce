import type { GeneralRequest } from '@lerem/core/api/requests';
import type { DecidableStore } from '../approvals/store';

export type RequestStore = DecidableStore<GeneralRequest>;
