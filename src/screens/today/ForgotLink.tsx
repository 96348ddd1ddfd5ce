import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { GAP } from '../../themes/metrics';
import { ForgottenClockOutSheet } from '../punch/ForgottenClockOutSheet';

export function ForgotLink() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.link}>
      <TextButton
        tone="muted"
        label={t('forgotten.open')}
        onPress={() => setOpen(true)}
      />
      <ForgottenClockOutSheet visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -GAP / 2, marginBottom: -GAP },
});
