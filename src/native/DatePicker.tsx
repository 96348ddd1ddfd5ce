import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Sheet } from '../components/sheets/Sheet';
import type { DatePickerProps } from '../types/device';
import { pickedValue, pickerValues } from './picker-values';

/** The library's component would reset the dialog on each parent render. */
function AndroidDialog(props: DatePickerProps) {
  const { mode, labels } = props;
  const pick = useEffectEvent((date: Date) =>
    props.onPick(pickedValue(mode, date)),
  );
  const dismiss = useEffectEvent(() => props.onDismiss());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerValues(props),
      is24Hour: true,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS has no dialog of its own, only a wheel. */
function IosSheet(props: DatePickerProps) {
  const { mode, dark, labels, onPick, onDismiss } = props;
  const values = pickerValues(props);
  const [shown, setShown] = useState(values.value);
  return (
    <Sheet visible title={labels.title} onClose={onDismiss}>
      <SystemPicker
        {...values}
        value={shown}
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setShown(date)}
        style={styles.wheel}
      />
      <Button
        label={labels.confirm}
        onPress={() => onPick(pickedValue(mode, shown))}
      />
      <Button label={labels.cancel} variant="outline" onPress={onDismiss} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
