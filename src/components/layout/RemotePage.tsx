import type { ReactNode } from 'react';
import type { Remote } from '../../types/remote';
import { isStale, LastUpdated } from '../feedback/LastUpdated';
import { Unloaded } from '../feedback/Unloaded';
import { Page } from './Page';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Data> {
  remote: Remote<Data>;
  /** Shown in every state, as a month switcher must be. */
  header?: ReactNode;
  children(data: NonNullable<Data>): ReactNode;
}

/** A page of server data, with its loading, error and offline states. */
export function RemotePage<Data>({ remote, header, children }: Props<Data>) {
  const { data } = remote;
  const loaded = data !== undefined && data !== null;
  const stale = isStale(remote);
  return (
    <Page refreshControl={usePullToRefresh(remote)}>
      {header}
      {loaded && stale && <LastUpdated remote={remote} />}
      {loaded ? children(data) : <Unloaded remote={remote} />}
      {loaded && !stale && <LastUpdated remote={remote} />}
    </Page>
  );
}
