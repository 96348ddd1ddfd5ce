import type { DatePickerProps } from '../../../src/types/device';
import { SystemDialog } from '../system/SystemDialog';

export function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  dark,
  labels,
  onPick,
  onDismiss,
}: DatePickerProps) {
  return (
    <SystemDialog title={labels.title} dark={dark} onClose={onDismiss}>
      <form
        data-testid="system-picker"
        onSubmit={event => {
          event.preventDefault();
          onPick(event.currentTarget.querySelector('input')!.value);
        }}
      >
        <input
          aria-label={labels.title}
          type={mode}
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          required
        />
        <footer>
          <button type="button" onClick={onDismiss}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </footer>
      </form>
    </SystemDialog>
  );
}
