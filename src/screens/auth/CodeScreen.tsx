import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH } from '@lerem/core/api/auth';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { FieldError } from '../../components/inputs/FieldError';
import { Headline } from '../../components/text/Headline';
import { Text } from '../../components/text/Text';
import { useBusy } from '../../hooks/useBusy';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { failureMessage } from '../../i18n/messages';
import { wrappableAddress } from '../../i18n/names';
import type { ScreenProps } from '../../types/navigation';
import { CodeBoxes } from './CodeBoxes';
import { Entrance } from './Entrance';
import { PasskeyButton } from './PasskeyButton';
import { ResendCode } from './ResendCode';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { verifyCode } = useSession();
  const boxes = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  const [verify, busy] = useBusy(async (typed: string) => {
    if (typed.length < CODE_LENGTH) {
      setError(t('signIn.codeIncomplete'));
      return;
    }
    const failure = await verifyCode(email, typed);
    if (
      failure?.code === 'code_wrong' ||
      failure?.code === 'code_expired' ||
      failure?.code === 'code_locked'
    ) {
      boxes.current?.setValue('');
      setError(failureMessage(failure));
    } else if (failure) {
      toast.failure(failure);
    }
  });

  return (
    <Entrance>
      <View>
        <Headline title={t('signIn.codeTitle')} body={t('signIn.codeBody')} />
        <View style={styles.address}>
          <Text
            centered

            style={styles.email}
          >
            {wrappableAddress(email)}
          </Text>
          <TextButton
            label={t('signIn.changeEmail')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <View style={styles.code}>
        <CodeBoxes
          ref={boxes}
          onFilled={verify}
          onChange={typed => {
            setCode(typed);
            setError(undefined);
          }}
        />
        <FieldError message={error} />
        <ResendCode email={email} onSent={() => boxes.current?.setValue('')} />
        <Button
          label={t('signIn.submit')}
          busy={busy}
          onPress={() => verify(code)}
        />
      </View>
      <PasskeyButton />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  address: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
    marginBottom: -8,
  },
  email: { maxWidth: '100%', writingDirection: 'ltr' },
  code: { gap: 6 },
});
