import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { email as emailField } from '@lerem/core/api/fields';
import { Button } from '../../components/buttons/Button';
import { Input } from '../../components/inputs/Input';
import { Headline } from '../../components/text/Headline';
import { useBusy } from '../../hooks/useBusy';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';
import { Entrance } from './Entrance';
import { PasskeyButton } from './PasskeyButton';

const resolver = zodResolver(z.object({ email: emailField }));

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  const expiredEmail =
    session.status === 'signed_out' ? session.expiredEmail : null;
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: expiredEmail ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const [send, busy] = useBusy(
    handleSubmit(async form => {
      const failure = await session.requestCode(form.email);
      if (failure) {
        toast.failure(failure);
      }
      if (!failure || failure.code === 'code_already_sent') {
        navigation.navigate('Code', form);
      }
    }),
  );

  return (
    <Entrance>
      <Headline
        title={t(expiredEmail ? 'signIn.expiredTitle' : 'signIn.title')}
        body={t(expiredEmail ? 'signIn.expiredBody' : 'signIn.body')}
      />
      <Input
        label={t('signIn.email')}
        icon={Mail}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => send()}
        error={fieldState.invalid ? t('signIn.emailInvalid') : undefined}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('signIn.sendCode')} busy={busy} onPress={send} />
      <PasskeyButton />
    </Entrance>
  );
}
