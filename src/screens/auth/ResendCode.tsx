import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '@lerem/core/time/units';
import { TextButton } from '../../components/buttons/TextButton';
import { Text } from '../../components/text/Text';
import { useBusy } from '../../hooks/useBusy';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { TOUCH_TARGET } from '../../themes/metrics';

const WAIT_SECONDS = 30;

export function ResendCode({
  email,
  onSent,
}: {
  email: string;
  onSent(): void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestCode } = useSession();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft =
    WAIT_SECONDS - Math.floor(Math.abs(now - sentAt) / SECOND);

  const [resend, busy] = useBusy(async () => {
    const failure = await requestCode(email);
    if (failure) {
      toast.failure(failure);
      return;
    }
    setSentAt(now);
    toast.success(t('signIn.resent'));
    onSent();
  });

  if (secondsLeft <= 0) {
    return (
      <TextButton label={t('signIn.resend')} disabled={busy} onPress={resend} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="small" tone="muted" centered>
        {t('signIn.resendIn', {
          time: `0:${String(secondsLeft).padStart(2, '0')}`,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
