import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { cancel, busy } = useRequestActions(kind, id);
  const [asking, setAsking] = useState(false);

  async function confirm() {
    toast.outcome(await cancel(), t('cancelRequest.done'));
    setAsking(false);
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('cancelRequest.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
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
