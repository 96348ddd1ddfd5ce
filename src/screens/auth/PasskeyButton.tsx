import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useBusy } from '../../hooks/useBusy';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

export function PasskeyButton() {
  const { t } = useTranslation();
  const toast = useToast();
  const { passkeysSupported, signInWithPasskey } = useSession();
  const [signIn, busy] = useBusy(async () => {
    const failure = await signInWithPasskey();
    if (failure) {
      toast.failure(failure);
    }
  });
  if (!passkeysSupported) {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon={KeyRound}
      label={t('signIn.passkey')}
      busy={busy}
      onPress={signIn}
    />
  );
}
