import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ForgottenClockOutSheet } from '../punch/ForgottenClockOutSheet';

export function ForgotLink() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton
        tone="muted"
        label={t('forgotten.open')}
        onPress={() => setOpen(true)}
      />
      <ForgottenClockOutSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
