import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { Message } from '../../components/feedback/Message';
import { List } from '../../components/lists/List';
import { RequestCard } from '../../components/requests/RequestCard';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useApprovals } from '../../hooks/useApprovals';

const DECIDED_TITLE = { kind: 'title', id: 'decided' } as const;

/** What waits for the manager, and under it what they decided lately. */
export function ApprovalsList() {
  const { t } = useTranslation();
  const { remote, pending, decided, loadMore } = useApprovals();
  const allDone = (
    <Message
      icon={CheckCheck}
      tone="good"
      title={t('approvals.empty')}
      body={t('approvals.emptyHelp')}
    />
  );
  const history = decided.length > 0 ? [DECIDED_TITLE, ...decided] : [];

  return (
    <List
      remote={remote}
      header={pending.length === 0 && decided.length > 0 && allDone}
      items={[...pending, ...history]}
      keyOf={({ kind, id }) => `${kind} ${id}`}
      kindOf={({ kind }) => kind}
      renderItem={item =>
        item.kind === 'title' ? (
          <SectionTitle>{t('approvals.decided')}</SectionTitle>
        ) : (
          <RequestCard opens request={item} />
        )
      }
      empty={allDone}
      onEndReached={loadMore}
    />
  );
}
