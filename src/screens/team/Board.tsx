import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../../components/feedback/Message';
import { Input } from '../../components/inputs/Input';
import { List } from '../../components/lists/List';
import { useTeam } from '../../hooks/useTeam';
import { matchesSearch } from '../../i18n/search';
import { MapCard } from './MapCard';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';

/** A smaller team is quicker to scroll than to search. */
const SEARCH_FROM = 20;

export function Board() {
  const { t } = useTranslation();
  const { remote, now } = useTeam();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const team = remote.data;
  const members = team?.members ?? [];
  const found = members.filter(member => matchesSearch(member.name, search));
  const chosen = members.find(member => member.employeeId === chosenId);
  return (
    <>
      <List
        remote={remote}
        header={
          team &&
          members.length > 0 && (
            <>
              {(members.length >= SEARCH_FROM || search !== '') && (
                <Input
                  label={t('team.search')}
                  icon={Search}
                  value={search}
                  onChangeText={setSearch}
                  autoCorrect={false}
                  returnKeyType="search"
                />
              )}
              {found.length > 0 && (
                <MapCard
                  {...team}
                  members={found}
                  now={now}
                  onPinPress={setChosenId}
                />
              )}
            </>
          )
        }
        items={found}
        keyOf={member => member.employeeId}
        renderItem={member => (
          <MemberCard member={member} now={now} onPress={setChosenId} />
        )}
        empty={
          members.length > 0 ? (
            <Message
              icon={Search}
              title={t('team.noMatch')}
              body={t('team.noMatchHelp')}
            />
          ) : (
            <Message
              icon={Users}
              title={t('team.empty')}
              body={t('team.emptyHelp')}
            />
          )
        }
      />
      {chosen && (
        <MemberSheet
          member={chosen}
          now={now}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}
