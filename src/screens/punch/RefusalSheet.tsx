import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PunchKind } from '@lerem/core/attendance/model';
import { toIso } from '@lerem/core/time/units';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Emblem } from '../../components/icons/Emblem';
import { Sheet } from '../../components/sheets/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import type { ProposalDraft } from '../../hooks/useProposalForm';
import { useDevice } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import type { PunchRefusal } from '../../types/punch';
import { OutsideSiteDrawing } from './OutsideSiteDrawing';
import { ProposalForm } from './ProposalForm';
import { explainRefusal, REFUSAL_LOOKS } from './refusals';
import { useNoteGuard } from './useNoteGuard';

interface Props {
  kind: PunchKind;
  refusal: PunchRefusal;
  canPropose: boolean;
  onRetry(): void;
}

/** Says why a punch was refused, and always leaves a way on. */
export function RefusalSheet({ kind, refusal, canPropose, onRetry }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<ScreenProps<'Punch'>['navigation']>();
  const { clock, permissions } = useDevice();
  const { serverClock } = useAccount();
  const today = useTodayDate();
  const workDate = useToday().data?.workDate ?? today;
  const [refusedAt] = useState(
    () =>
      clock.now() -
      (refusal.reason === 'clock_wrong' ? serverClock.errorMs() : 0),
  );
  const [draft, setDraft] = useState<ProposalDraft | null>(null);
  const guard = useNoteGuard(() => setDraft(null));
  const { icon, settings } = REFUSAL_LOOKS[refusal.reason];
  const title = t(`refusal.${refusal.reason}.title`);
  const body = explainRefusal(refusal, format);
  useAnnouncement(format.list([title, body]));

  function askManager() {
    if (canPropose) {
      const refusedPunchId = 'punchId' in refusal ? refusal.punchId : undefined;
      return setDraft({ kind, at: refusedAt, refusedPunchId });
    }
    const date = format.dateOf(refusedAt);
    navigation.replace('Correction', {
      date: date === today ? workDate : date,
      add: { kind, time: toIso(refusedAt) },
    });
  }

  // The same sheet changes its content: iOS cannot open one while another closes.
  if (draft) {
    const forgot = draft.at === undefined;
    return (
      <Sheet
        visible
        title={t(forgot ? 'forgotten.title' : `punchKind.${kind}`)}
        body={t(forgot ? 'forgotten.body' : 'proposal.body')}
        {...guard.sheet}
      >
        <ProposalForm draft={draft} guard={guard} onSent={navigation.goBack} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      onClose={navigation.goBack}
      title={title}
      body={body}
      picture={
        refusal.reason === 'outside_site' ? (
          <OutsideSiteDrawing {...refusal} />
        ) : (
          <Emblem icon={icon} tone="bad" />
        )
      }
    >
      {refusal.reason === 'wrong_state' || refusal.reason === 'not_enrolled' ? (
        <Button
          variant="outline"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      ) : (
        <>
          {settings && (
            <Button
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings(settings)}
            />
          )}
          <Button
            variant={settings ? 'outline' : 'primary'}
            label={t('common.retry')}
            onPress={onRetry}
          />
          <Button
            variant="outline"
            label={t('refusal.askManager')}
            onPress={askManager}
          />
          {kind === 'out' && (
            <TextButton
              label={t('forgotten.open')}
              onPress={() => setDraft({ kind })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
