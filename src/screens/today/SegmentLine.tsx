import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { liveMinutes } from '@lerem/core/attendance/days';
import type { Day, Segment } from '@lerem/core/attendance/model';
import { MINUTE } from '@lerem/core/time/units';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Line } from './Line';

const LOOKS = {
  counted: { icon: CircleCheck, tone: 'good' },
  open: { icon: CircleDot, tone: 'good' },
  unverified: { icon: Clock, tone: 'waiting' },
  awaiting_approval: { icon: Clock, tone: 'waiting' },
  unfinished: { icon: CircleAlert, tone: 'waiting' },
  excluded: { icon: CircleX, tone: 'bad' },
} as const;

interface Props {
  segment: Segment;
  day: Day;
}

export function SegmentLine({ segment, day }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = shownStatus({ segment, day });
  const span = ({ start, end }: Pick<Segment, 'start' | 'end'>) => {
    const from = format.time(start, day.timezone);
    if (end) {
      return format.range(from, format.time(end, day.timezone));
    }
    return segment.status === 'open'
      ? format.range(from, t('today.now'))
      : from;
  };
  return (
    <Line
      {...LOOKS[status]}
      title={span(segment)}
      value={<Minutes segment={segment} day={day} />}
    >
      {segment.breaks.map(pause => (
        <Text key={pause.start} variant="small" tone="muted">
          {t('today.break', { span: span(pause) })}
        </Text>
      ))}
      {status !== 'counted' && status !== 'open' && (
        <Text variant="small" tone={LOOKS[status].tone}>
          {t(`today.segment.${status}`)}
        </Text>
      )}
    </Line>
  );
}

/** On its own, so that the passing minutes redraw nothing else. */
function Minutes({ segment, day }: Props) {
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <Text variant="label">
      {format.duration(liveMinutes(segment, day, now))}
    </Text>
  );
}

function shownStatus({ segment, day }: Props): keyof typeof LOOKS {
  const { status, inPunchId, outPunchId } = segment;
  const startIsProposed = day.punches.some(
    ({ id, proposal }) => id === inPunchId && proposal?.status === 'pending',
  );
  if (status === 'open' && startIsProposed) {
    return 'awaiting_approval';
  }
  const unverified = day.punches.some(
    ({ id, faceStatus, proposal }) =>
      (id === inPunchId || id === outPunchId) &&
      faceStatus === 'pending' &&
      !proposal,
  );
  return unverified && (status === 'open' || status === 'counted')
    ? 'unverified'
    : status;
}
