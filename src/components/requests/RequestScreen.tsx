import type { ReactNode } from 'react';
import type { Decidable } from '@lerem/core/api/decisions';
import { useProfile } from '../../hooks/useProfile';
import type { RequestKind } from '../../hooks/useRequestActions';
import type { Remote } from '../../types/remote';
import { RemotePage } from '../layout/RemotePage';
import { Screen } from '../layout/Screen';
import { CancelAction } from './CancelAction';
import { DecisionActions } from './DecisionActions';

interface Props<Request> {
  kind: RequestKind;
  title: string;
  remote: Remote<Request>;
  children(request: Request): ReactNode;
}

/** One request's screen. While it is pending, its owner can cancel and their manager decide. */
export function RequestScreen<Request extends Decidable>({
  kind,
  title,
  remote,
  children,
}: Props<Request>) {
  const profile = useProfile();
  const request = remote.data;
  const Actions =
    request?.employeeId === profile.id ? CancelAction : DecisionActions;
  return (
    <Screen
      title={title}
      footer={
        request?.status === 'pending' && (
          <Actions key={request.id} kind={kind} id={request.id} />
        )
      }
    >
      <RemotePage remote={remote}>{children}</RemotePage>
    </Screen>
  );
}
