import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Correction } from '@lerem/core/api/corrections';
import type { Day, PunchKind } from '@lerem/core/attendance/model';
import { punchesOf } from '@lerem/core/sync/merge';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { remarksOn, verificationOf } from '../history/punch-facts';

/** Each punch that a correction sets aside or adds. */
export function Changes({
  correction,
  days,
}: {
  correction: Correction;
  days: Day[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = (kind: PunchKind, time: string) =>
    format.list([
      t(`punchKind.${kind}`),
      format.dateTime(time, days[0]?.timezone),
    ]);
  return (
    <RowGroup>
      {punchesOf(days)
        .filter(({ id }) => correction.setAside.includes(id))
        .map(punch => (
          <Row
            key={punch.id}
            icon={Minus}
            iconTone="bad"
            title={titleOf(punch.kind, punch.deviceTime)}
            // Approval clears a punch's flags with it, so the decider must see them.
            detail={[
              t('correction.setAside'),
              ...[
                verificationOf(punch),
                ...remarksOn({ ...punch, withdrawn: false }, format),
              ].map(({ label }) => label),
            ].join(' · ')}
          />
        ))}
      {correction.add.map(({ kind, time }, index) => (
        <Row
          key={index}
          icon={Plus}
          iconTone="good"
          title={titleOf(kind, time)}
          detail={t('evidence.added')}
        />
      ))}
    </RowGroup>
  );
}
