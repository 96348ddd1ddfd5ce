import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { PunchKind } from '@lerem/core/attendance/model';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Notice } from '../../components/feedback/Notice';
import { useProfile } from '../../hooks/useProfile';
import { useStartPunch } from '../../hooks/useStartPunch';
import { USUAL_WIDTH } from '../../themes/metrics';
import type { TodayView } from '../../types/attendance';
import { ForgottenClockOutSheet } from '../punch/ForgottenClockOutSheet';
import { RejectedInNotice } from './RejectedInNotice';

/** The punches that the present state allows. */
export function PunchActions({ today }: { today: TodayView }) {
  const { status, overdue } = today;
  const { t } = useTranslation();
  const { faceEnrolled } = useProfile();
  const { start, forgottenSheet } = useStartPunch(today);
  const isNarrow = useWindowDimensions().width < USUAL_WIDTH;
  const punch = (kind: PunchKind) => ({
    label: t(`punchKind.${kind}`),
    onPress: () => start(kind),
  });

  if (!faceEnrolled) {
    return (
      <Button {...punch('in')} icon={ScanFace} label={t('today.enroll')} />
    );
  }
  if (status.state === 'off') {
    return (
      <>
        {status.voidedIn && <RejectedInNotice punch={status.voidedIn} />}
        <Button {...punch('in')} />
      </>
    );
  }
  const onBreak = status.state === 'on_break';
  return (
    <>
      {overdue && (
        <Notice
          icon={ClockAlert}
          tone="waiting"
          title={t('forgotten.noticeTitle')}
          body={
            overdue.shiftEndTime
              ? t('forgotten.noticeAfterShift', { time: overdue.shiftEndTime })
              : t('forgotten.noticeBody')
          }
        />
      )}
      <ButtonRow>
        {onBreak ? (
          <Button {...punch('break_end')} />
        ) : (
          <Button
            {...punch('break_start')}
            variant="outline"
            icon={isNarrow ? undefined : Coffee}
          />
        )}
        <Button {...punch('out')} variant={onBreak ? 'outline' : 'neutral'} />
      </ButtonRow>
      <ForgottenClockOutSheet {...forgottenSheet} />
    </>
  );
}
