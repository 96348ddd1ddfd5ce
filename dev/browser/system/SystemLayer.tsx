import { useEffect, useState, useSyncExternalStore } from 'react';
import { SECOND } from '@lerem/core/time/units';
import type { LocalNotice } from '../../../src/types/device';
import { dismissNotice, tapNotice } from '../device/notifier';
import { system } from '../this-phone';
import { SystemCover } from './SystemCover';

const BANNER_MS = 8 * SECOND;

const contentKey = (notice: LocalNotice) => JSON.stringify(notice);
const shownBeforeLaunch = system.get().shown.map(contentKey);

/** What the phone's system draws over the app. */
export function SystemLayer() {
  const { cover, shown } = useSyncExternalStore(system.subscribe, system.get);
  return (
    <>
      {shown
        .filter(notice => !shownBeforeLaunch.includes(contentKey(notice)))
        .map(notice => (
          <Banner key={contentKey(notice)} notice={notice} />
        ))}
      {cover && <SystemCover cover={cover} />}
    </>
  );
}

function Banner({ notice }: { notice: LocalNotice }) {
  const [hidden, setHidden] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHidden(true), BANNER_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <div className="banner" dir="auto" hidden={hidden}>
      <button data-notice={notice.id} onClick={() => tapNotice(notice)}>
        <b>{notice.title}</b>
        {notice.body}
      </button>
      <button aria-label="Dismiss" onClick={() => dismissNotice(notice.id)}>
        ×
      </button>
    </div>
  );
}
