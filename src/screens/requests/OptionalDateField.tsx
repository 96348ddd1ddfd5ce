import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { DateField } from '../../components/inputs/DateField';

interface Props {
  value: string | null | undefined;
  onChange(date: string | null): void;
}

export function OptionalDateField({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateField
          label={t('requests.date')}
          value={value}
          onChange={onChange}
        />
      </View>
      {value ? (
        <IconButton
          icon={X}
          tone="muted"
          label={t('requests.clearDate')}
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  field: { flex: 1 },
});
