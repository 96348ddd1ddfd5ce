import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/badges/Avatar';
import { Text } from '../../components/text/Text';
import { useLargeText } from '../../components/text/useLargeText';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { wrappableAddress } from '../../i18n/names';

export function ProfileSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, email, managerName } = useProfile();
  const largeText = useLargeText();
  return (
    <View style={styles.summary}>
      {!largeText && <Avatar name={name} size={60} />}
      <View style={styles.words}>
        <Text variant="title">{format.isolate(name)}</Text>
        <Text variant="small" tone="muted">
          {format.isolate(wrappableAddress(email))}
        </Text>
        {managerName ? (
          <Text variant="small" tone="muted">
            {t('settings.manager', { name: format.isolate(managerName) })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
