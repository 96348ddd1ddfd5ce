import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { ProposalForm } from './ProposalForm';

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
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('forgotten.title')}
      body={t('forgotten.body')}
    >
      <ProposalForm draft={{ kind: 'out' }} onSent={onClose} />
      {onClockOutNow && (
        <Button
          variant="outline"
          label={t('forgotten.leavingNow')}
          onPress={onClockOutNow}
        />
      )}
    </Sheet>
  );
}
