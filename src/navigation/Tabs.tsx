import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNoticeTaps } from '../hooks/useNoticeTaps';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useProfile } from '../hooks/useProfile';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { ScreenProps, TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const { isManager } = useProfile();
  const openNotification = useOpenNotification();
  useNoticeTaps(notification =>
    notification
      ? openNotification(notification)
      : navigation.popTo('Tabs', { screen: 'Today' }),
  );
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Leave" component={LeaveScreen} />
      {isManager ? (
        <Tab.Screen name="Team" component={TeamScreen} />
      ) : (
        <Tab.Screen name="Schedule" component={ScheduleScreen} />
      )}
    </Tab.Navigator>
  );
}
