import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  busy?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  busy,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <Button
        variant="danger"
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
