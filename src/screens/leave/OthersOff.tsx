import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { LeaveDetail } from '@lerem/core/api/leave';
import { STATUS_LOOK } from '../../components/requests/status-look';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useFormat } from '../../hooks/useFormat';

/** The manager's other reports who have leave on the same dates. */
export function OthersOff({ others }: { others: LeaveDetail['othersOff'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowGroup>
      {others.length === 0 && (
        <Row icon={Users} iconTone="good" title={t('leave.nobodyOff')} />
      )}
      {others.map(({ id, employeeName, startDate, endDate, status }) => (
        <Row
          key={id}
          icon={STATUS_LOOK[status].icon}
          iconTone={STATUS_LOOK[status].tone}
          title={format.isolate(employeeName)}
          detail={format.list([
            format.dateRange(startDate, endDate),
            t(`requestStatus.${status}`),
          ])}
        />
      ))}
    </RowGroup>
  );
}
