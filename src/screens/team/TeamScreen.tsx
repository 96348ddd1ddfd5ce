import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { useApprovalCount } from '../../hooks/useApprovalCount';
import { GAP, GUTTER } from '../../themes/metrics';
import type { TabProps } from '../../types/navigation';
import { ApprovalsList } from '../approvals/ApprovalsList';
import { Board } from './Board';

export function TeamScreen({ navigation, route }: TabProps<'Team'>) {
  const { t } = useTranslation();
  const count = useApprovalCount();
  const view = route.params?.view ?? 'map';
  return (
    <Screen title={t('tabs.Team')}>
      <View style={styles.views}>
        <SegmentedControl
          options={[
            { value: 'map', label: t('team.map') },
            { value: 'approvals', label: t('team.approvals'), count },
          ]}
          value={view}
          onChange={chosen => navigation.setParams({ view: chosen })}
        />
      </View>
      {view === 'map' ? <Board /> : <ApprovalsList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: GUTTER, paddingTop: GAP },
});
