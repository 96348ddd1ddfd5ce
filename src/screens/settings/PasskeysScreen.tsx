import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Message } from '../../components/feedback/Message';
import { RemotePage } from '../../components/layout/RemotePage';
import { Screen } from '../../components/layout/Screen';
import { RowGroup } from '../../components/rows/RowGroup';
import { useBusy } from '../../hooks/useBusy';
import { usePasskeys } from '../../hooks/usePasskeys';
import { useToast } from '../../hooks/useToast';
import { PasskeyRow } from './PasskeyRow';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { supported, passkeys, add, remove } = usePasskeys();
  const [addPasskey, busy] = useBusy(async () =>
    toast.outcome(await add(), t('passkeys.added')),
  );
  return (
    <Screen
      title={t('passkeys.title')}
      footer={
        supported && (
          <Button
            icon={Plus}
            label={t('passkeys.add')}
            busy={busy}
            onPress={addPasskey}
          />
        )
      }
    >
      <RemotePage remote={passkeys}>
        {list =>
          list.length === 0 ? (
            <Message
              icon={KeyRound}
              title={t('passkeys.none')}
              body={t(supported ? 'passkeys.noneHelp' : 'passkeys.unsupported')}
            />
          ) : (
            <RowGroup>
              {list.map(passkey => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={() => remove(passkey.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </RemotePage>
    </Screen>
  );
}
