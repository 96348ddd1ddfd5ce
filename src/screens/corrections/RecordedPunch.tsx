import { useTranslation } from 'react-i18next';
import type { Punch } from '@lerem/core/attendance/model';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useFormat } from '../../hooks/useFormat';
import { syncOf, verificationOf } from '../history/punch-facts';

interface Props {
  punch: Punch;
  setAside: boolean;
  onToggle(): void;
}

/** A punch that can be set aside, once the server has it. */
export function RecordedPunch({ punch, setAside, onToggle }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, deviceTime, timezone, placeFault } = punch;
  const queued = punch.syncStatus === 'queued';
  const status = queued ? syncOf(punch) : verificationOf(punch);
  const { label, tone } = placeFault
    ? ({ label: t(`refusal.${placeFault}.title`), tone: 'bad' } as const)
    : status;
  const notes = [
    ...(tone === 'good' ? [] : [label]),
    ...(setAside ? [t('correction.setAside')] : []),
  ];
  return (
    <SwitchRow
      title={format.list([
        t(`punchKind.${kind}`),
        format.time(deviceTime, timezone),
      ])}
      detail={notes.length > 0 ? format.list(notes) : undefined}
      detailTone={setAside ? 'bad' : tone}
      disabled={queued}
      value={setAside}
      onChange={onToggle}
    />
  );
}
