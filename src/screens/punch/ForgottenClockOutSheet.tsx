import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { ProposalForm } from './ProposalForm';
import { useNoteGuard } from './useNoteGuard';

interface Props {
  visible: boolean;
  onClose(): void;
  /** For someone who really has worked this long. */
  onClockOutNow?(): void;
}

export function ForgottenClockOutSheet({
  visible,
  onClose,
  onClockOutNow,
}: Props) {
  const { t } = useTranslation();
  const guard = useNoteGuard(onClose);
  return (
    <Sheet
      visible={visible}
      title={t('forgotten.title')}
      body={t('forgotten.body')}
      {...guard.sheet}
    >
      <ProposalForm draft={{ kind: 'out' }} guard={guard} onSent={onClose}>
        {onClockOutNow && (
          <Button
            variant="outline"
            label={t('forgotten.leavingNow')}
            onPress={onClockOutNow}
          />
        )}
      </ProposalForm>
    </Sheet>
  );
}
