import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DayRecord } from '@lerem/core/history/month';
import { DateCard } from '../../components/days/DateCard';
import { Entry } from '../../components/days/Entry';
import { useDayWording } from '../../hooks/useDayWording';
import { useFormat } from '../../hooks/useFormat';
import type { StackParams } from '../../types/navigation';
import { NOTE_TONES } from './note-tones';

interface Props {
  record: DayRecord;
  member?: StackParams['MemberMonth'];
}

export function DayCard({ record, member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useDayWording();
  const { day, plan, minutes, note } = record;
  const tone = note ? NOTE_TONES[note.kind] : 'muted';
  const worked = day.segments.length > 0;

  return (
    <DateCard
      date={day.date}
      tone={tone}
      total={worked ? format.duration(minutes) : undefined}
      onPress={() => navigation.navigate('Day', { date: day.date, member })}
    >
      {note && (
        <Entry
          title={worked ? words.spans(day) : t('day.noSegments')}
          detail={
            note.kind === 'no_clock_out' && !member
              ? t('history.tapToCorrect')
              : words.note(note, day.timezone)
          }
          tone={tone === 'good' ? 'muted' : tone}
        />
      )}
      {words.timeOff(plan).map(({ name, kind }) => (
        <Entry key={kind} title={name} detail={kind} />
      ))}
    </DateCard>
  );
}
