import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { failureMessage } from '../../i18n/messages';
import type { Remote } from '../../types/remote';
import { Button } from '../buttons/Button';
import { Message } from './Message';
import { Skeleton } from './Skeleton';

interface Props {
  remote: Remote<unknown>;
  offlineHelp?: string;
}

/** Stands in for data that the phone does not have: loading, offline or failed. */
export function Unloaded(props: Props) {
  return props.remote.offline || props.remote.failure ? (
    <Unavailable {...props} />
  ) : (
    <Skeleton />
  );
}

function Unavailable({ remote, offlineHelp }: Props) {
  const { t } = useTranslation();
  const failure = remote.offline ? null : remote.failure;
  const title = t(failure ? 'common.loadFailed' : 'common.offline');
  useAnnouncement(useIsFocused() ? title : undefined);
  return (
    <Message
      icon={failure ? TriangleAlert : CloudOff}
      tone={failure ? 'bad' : 'muted'}
      title={title}
      body={
        failure
          ? failureMessage(failure)
          : (offlineHelp ?? t('common.offlineHelp'))
      }
    >
      <Button
        variant="outline"
        label={t('common.retry')}
        busy={remote.refreshing}
        onPress={remote.refresh}
      />
    </Message>
  );
}
