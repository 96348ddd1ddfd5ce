import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { liveMinutes } from '@lerem/core/attendance/days';
import type { Day, Segment } from '@lerem/core/attendance/model';
import {
  lacksClockOut,
  minutesSoFar,
  unpairedPunches,
} from '@lerem/core/history/findings';
import { segmentState } from '@lerem/core/history/segment-state';
import { MINUTE } from '@lerem/core/time/units';
import { Text } from '../../components/text/Text';
import { useDayWording } from '../../hooks/useDayWording';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Line } from './Line';

const LOOKS = {
  counted: { icon: CircleCheck, tone: 'good', note: null },
  open: { icon: CircleDot, tone: 'good', note: null },
  unverified: {
    icon: Clock,
    tone: 'waiting',
    note: 'today.segment.unverified',
  },
  held: { icon: Clock, tone: 'waiting', note: 'history.note.held' },
  awaiting_approval: {
    icon: Clock,
    tone: 'waiting',
    note: 'today.segment.awaiting_approval',
  },
  unfinished: {
    icon: CircleAlert,
    tone: 'waiting',
    note: 'today.segment.unfinished',
  },
  excluded: { icon: CircleX, tone: 'bad', note: 'today.segment.excluded' },
} as const;

interface Props {
  day: Day;
  /** Leaves out the minutes of a running segment, as payroll does. */
  closedOnly?: boolean;
  /** Counts a running segment up to "now", however long it has run. */
  live?: boolean;
}

/** A day's segments as they stand on record, with their breaks. */
export function Segments({ day, ...running }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unpaired = unpairedPunches(day);
  return (
    <View style={styles.lines}>
      {day.segments.map(segment => (
        <RecordedSegment
          key={segment.inPunchId}
          segment={segment}
          day={day}
          {...running}
        />
      ))}
      {unpaired.map(({ id, kind, deviceTime }) => (
        <Line
          key={id}
          icon={CircleAlert}
          tone="waiting"
          title={format.list([
            t(`punchKind.${kind}`),
            format.time(deviceTime, day.timezone),
          ])}
        >
          <Text variant="small" tone="waiting">
            {t('day.unpaired')}
          </Text>
        </Line>
      ))}
      {day.segments.length + unpaired.length === 0 && (
        <Line icon={CircleMinus} tone="muted" title={t('day.noSegments')} />
      )}
    </View>
  );
}

function RecordedSegment({
  segment,
  day,
  closedOnly,
  live,
}: Props & { segment: Segment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useDayWording();
  const now = useNow(MINUTE);
  const status =
    !live && lacksClockOut(segment, now) ? 'unfinished' : segment.status;
  const { icon, tone, note } = LOOKS[segmentState({ ...segment, status }, day)];
  const runsToNow = live && status === 'open';
  const endDate = segment.end && format.dateOf(segment.end, day.timezone);
  return (
    <Line
      icon={icon}
      tone={tone}
      title={words.span(segment, day.timezone, runsToNow)}
      value={
        !(closedOnly && status === 'open') && (
          <Text variant="label">
            {format.duration(
              (live ? liveMinutes : minutesSoFar)(segment, day, now),
            )}
          </Text>
        )
      }
    >
      {endDate && endDate !== day.date ? (
        <Text variant="small" tone="muted">
          {t('day.until', { date: format.weekdayDate(endDate) })}
        </Text>
      ) : null}
      {segment.breaks.map(pause => (
        <Text key={pause.start} variant="small" tone="muted">
          {t('today.break', {
            span: words.span(pause, day.timezone, runsToNow),
          })}
        </Text>
      ))}
      {segment.overlong && (
        <Text variant="small" tone="muted">
          {t('day.overlong')}
        </Text>
      )}
      {note && (
        <Text variant="small" tone={tone}>
          {t(note)}
        </Text>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({ lines: { gap: 6 } });
