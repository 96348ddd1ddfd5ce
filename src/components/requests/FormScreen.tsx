import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import type { Submission } from '../../hooks/useSubmission';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Page } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Sheet } from '../sheets/Sheet';
import { FormExit } from './FormExit';

interface Props {
  title: string;
  submission: Submission;
  dirty: boolean;
  submitLabel?: string;
  onSubmit(): void;
  children: ReactNode;
}

/** The screen around the fields of a new request. */
export function FormScreen({
  title,
  submission,
  dirty,
  submitLabel,
  onSubmit,
  children,
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { phase } = submission;
  const busy = phase === 'sending' || phase === 'sent';

  return (
    <Screen
      title={title}
      exit="close"
      footer={
        <Button
          label={submitLabel ?? t('requestForm.send')}
          busy={busy}
          onPress={() => {
            Keyboard.dismiss();
            onSubmit();
          }}
        />
      }
    >
      <Page style={[styles.fields, busy && styles.locked]}>
        {!online && (
          <Notice
            icon={CloudOff}
            tone="waiting"
            title={t('common.offline')}
            body={t('requestForm.needsConnection')}
          />
        )}
        {children}
      </Page>
      <Sheet
        visible={phase === 'conflict'}
        title={t('requestForm.conflictTitle')}
        body={t('requestForm.conflictBody')}
        onClose={submission.keepEditing}
      >
        <Button
          label={t('requestForm.replaceEarlier')}
          onPress={submission.replaceEarlier}
        />
        <Button
          variant="outline"
          label={t('requestForm.keepEarlier')}
          onPress={submission.keepEarlier}
        />
      </Sheet>
      <FormExit dirty={dirty} done={phase === 'sent'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  // An edit made while the form is on its way would not be part of it.
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
