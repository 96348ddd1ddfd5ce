import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusy } from '../../hooks/useBusy';
import {
  useRequestActions,
  type RequestKind,
} from '../../hooks/useRequestActions';
import { useToast } from '../../hooks/useToast';
import { Button } from '../buttons/Button';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function CancelAction({ kind, id }: { kind: RequestKind; id: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { cancel } = useRequestActions(kind, id);
  const [asking, setAsking] = useState(false);
  // Left open over another request, the question would seem to be about that one.
  const focused = useIsFocused();

  const [confirm, busy] = useBusy(async () => {
    toast.outcome(await cancel(), t('cancelRequest.done'));
    setAsking(false);
  });

  return (
    <>
      <Button
        variant="outline"
        label={t('cancelRequest.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking && focused}
        title={t('cancelRequest.title')}
        body={t('cancelRequest.body')}
        confirmLabel={t('cancelRequest.confirm')}
        cancelLabel={t('cancelRequest.keep')}
        busy={busy}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
