import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PunchKind } from '@lerem/core/attendance/model';
import type { TodayView } from '../types/attendance';
import { useAccount } from './useAccount';
import { useProfile } from './useProfile';
import { useDevice } from './useRuntime';

/** Opens a punch, or whatever has to come before it. */
export function useStartPunch(today: TodayView | undefined) {
  const navigation = useNavigation();
  const { permissions } = useDevice();
  const { faceEnrolled } = useProfile();
  const { introduction } = useAccount();
  const [askingWhen, setAskingWhen] = useState(false);
  const overdue = today?.overdue;

  async function open(kind: PunchKind) {
    const statuses = await Promise.all([
      permissions.check('camera'),
      permissions.check('location'),
    ]);
    if (!faceEnrolled) {
      navigation.navigate(introduction.isFinished() ? 'Enrollment' : 'Privacy');
    } else if (statuses.includes('denied')) {
      navigation.navigate('Permissions', { punch: kind });
    } else {
      navigation.navigate('Punch', { kind });
    }
  }

  function clockOutNow() {
    setAskingWhen(false);
    void open('out');
  }

  return {
    start: (kind: PunchKind) =>
      kind === 'out' && overdue ? setAskingWhen(true) : open(kind),
    forgottenSheet: {
      visible: askingWhen,
      onClose: () => setAskingWhen(false),
      onClockOutNow: overdue ? clockOutNow : undefined,
    },
  };
}
