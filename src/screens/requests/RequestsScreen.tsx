import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Message } from '../../components/feedback/Message';
import { Screen } from '../../components/layout/Screen';
import { List } from '../../components/lists/List';
import { RequestCard } from '../../components/requests/RequestCard';
import { useRequests } from '../../hooks/useRequests';
import type { ScreenProps } from '../../types/navigation';

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const { remote, requests, loadMore } = useRequests();
  return (
    <Screen
      title={t('requests.title')}
      footer={
        <Button
          icon={Plus}
          label={t('requests.new')}
          onPress={() => navigation.navigate('NewRequest')}
        />
      }
    >
      <List
        remote={remote}
        items={requests}
        keyOf={({ id }) => id}
        renderItem={request => (
          <RequestCard opens request={{ ...request, kind: 'request' }} />
        )}
        empty={
          <Message
            icon={FileText}
            title={t('requests.empty')}
            body={t('requests.emptyHelp')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
