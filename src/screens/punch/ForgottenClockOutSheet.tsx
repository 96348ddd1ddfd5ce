import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { ProposalForm, type ProposalHandle } from './ProposalForm';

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
  const form = useRef<ProposalHandle>(null);
  return (
    <Sheet
      visible={visible}
      onClose={() => form.current?.leave()}
      title={t('forgotten.title')}
      body={t('forgotten.body')}
    >
      <ProposalForm
        ref={form}
        draft={{ kind: 'out' }}
        onLeft={onClose}
        onSent={onClose}
      >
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
