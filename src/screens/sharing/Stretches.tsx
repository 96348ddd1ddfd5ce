import Coffee from 'lucide-react-native/icons/coffee';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { Stretch } from '@lerem/core/history/sharing-timeline';
import { minutesBetween } from '@lerem/core/time/units';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useFormat } from '../../hooks/useFormat';

const ICONS = { shared: Radio, break: Coffee, off: EyeOff, silent: MapPinOff };

export function Stretches({ stretches }: { stretches: Stretch[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowGroup>
      {stretches.map(({ kind, start, end, managerName }) => (
        <Row
          key={`${kind} ${start}`}
          icon={ICONS[kind]}
          iconTone={kind === 'shared' ? 'good' : 'muted'}
          title={
            minutesBetween(start, end) > 0
              ? format.range(format.time(start), format.time(end))
              : format.time(start)
          }
          detail={
            managerName
              ? t('sharing.with', { name: format.isolate(managerName) })
              : t(`sharing.stretch.${kind}`)
          }
          detailTone={kind === 'shared' ? 'good' : 'muted'}
        />
      ))}
    </RowGroup>
  );
}
