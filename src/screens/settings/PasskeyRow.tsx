import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passkey } from '@lerem/core/api/passkeys';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/rows/Row';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useBusy } from '../../hooks/useBusy';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import type { Outcome } from '../../types/failure';

export function PasskeyRow({
  passkey,
  onRemove,
}: {
  passkey: Passkey;
  onRemove(): Outcome;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const name = format.isolate(passkey.name);
  const date = format.fullDate(
    format.dateOf(passkey.lastUsedAt ?? passkey.createdAt),
  );

  const [remove, busy] = useBusy(async () => {
    toast.outcome(await onRemove(), t('passkeys.removed'));
    setAsking(false);
  });

  return (
    <>
      <Row
        icon={KeyRound}
        title={name}
        detail={t(passkey.lastUsedAt ? 'passkeys.usedOn' : 'passkeys.addedOn', {
          date,
        })}
        trailing={
          <IconButton
            icon={Trash}
            tone="bad"
            label={t('passkeys.removeNamed', { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('passkeys.removeTitle')}
        body={t('passkeys.removeBody', { name })}
        confirmLabel={t('passkeys.remove')}
        busy={busy}
        onConfirm={remove}
      />
    </>
  );
}
