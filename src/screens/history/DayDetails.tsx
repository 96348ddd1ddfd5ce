import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openRefusals } from '@lerem/core/history/findings';
import { dueMinutes, type DayRecord } from '@lerem/core/history/month';
import { StatusCard } from '../../components/cards/StatusCard';
import { Total } from '../../components/days/Total';
import { RowGroup } from '../../components/rows/RowGroup';
import { SectionTitle } from '../../components/text/SectionTitle';
import { Text } from '../../components/text/Text';
import { useDayWording } from '../../hooks/useDayWording';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { NOTE_TONES } from './note-tones';
import { PlanCard } from './PlanCard';
import { PunchRow } from './PunchRow';
import { Segments } from './Segments';

interface Props {
  record: DayRecord;
  /** Only the day's owner can correct it. */
  onCorrect?(punchId: string): void;
}

export function DayDetails({ record, onCorrect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = useDayWording();
  const { day, plan, minutes, note } = record;
  const due = dueMinutes(plan);
  const tone = note ? NOTE_TONES[note.kind] : 'muted';
  const refused = openRefusals(day);
  return (
    <>
      <StatusCard tone={tone}>
        <Total
          value={format.duration(minutes)}
          note={
            due > 0
              ? t('day.ofScheduled', { duration: format.shortDuration(due) })
              : t('today.worked')
          }
        />
        {note && (
          <Text variant="small" tone={tone === 'good' ? 'muted' : tone}>
            {words.note(note, day.timezone)}
          </Text>
        )}
        <View style={[styles.segments, { borderColor: colors.border }]}>
          <Segments day={day} />
        </View>
      </StatusCard>
      {Object.values(plan).some(entries => entries.length > 0) && (
        <>
          <SectionTitle>{t('tabs.Schedule')}</SectionTitle>
          <PlanCard calendar={plan} />
        </>
      )}
      {day.punches.length > 0 && (
        <>
          <SectionTitle>{t('day.punches')}</SectionTitle>
          <RowGroup>
            {day.punches.map(punch => (
              <PunchRow
                key={punch.id}
                punch={punch}
                day={day}
                onCorrect={
                  refused.includes(punch) && note?.kind === 'refused'
                    ? onCorrect
                    : undefined
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
