import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '../../i18n/messages';
import type { Remote } from '../../types/remote';
import { Button } from '../buttons/Button';
import { Message } from './Message';
import { Skeleton } from './Skeleton';

/** Stands in for data that the phone does not have: loading, offline or failed. */
export function Unloaded({ remote }: { remote: Remote<unknown> }) {
  const { t } = useTranslation();
  const retry = (
    <Button
      variant="outline"
      label={t('common.retry')}
      busy={remote.refreshing}
      onPress={remote.refresh}
    />
  );
  if (remote.offline) {
    return (
      <Message
        icon={CloudOff}
        title={t('common.offline')}
        body={t('common.offlineHelp')}
      >
        {retry}
      </Message>
    );
  }
  if (remote.failure) {
    return (
      <Message
        icon={TriangleAlert}
        tone="bad"
        title={t('common.loadFailed')}
        body={failureMessage(remote.failure)}
      >
        {retry}
      </Message>
    );
  }
  return <Skeleton />;
}
