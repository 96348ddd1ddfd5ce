import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { NoProfileScreen } from '../screens/auth/NoProfileScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CorrectionScreen } from '../screens/corrections/CorrectionScreen';
import { DayScreen } from '../screens/history/DayScreen';
import { LeaveDetailScreen } from '../screens/leave/LeaveDetailScreen';
import { NewLeaveScreen } from '../screens/leave/NewLeaveScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { EnrollmentScreen } from '../screens/onboarding/EnrollmentScreen';
import { AskPermissionsScreen } from '../screens/onboarding/AskPermissionsScreen';
import { PrivacyScreen } from '../screens/onboarding/PrivacyScreen';
import { PayslipsScreen } from '../screens/payslips/PayslipsScreen';
import { PunchScreen } from '../screens/punch/PunchScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { PasskeysScreen } from '../screens/settings/PasskeysScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { MemberMonthScreen } from '../screens/team/MemberMonthScreen';
import type { StackParams } from '../types/navigation';
import type { SessionState } from '../types/session';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function Screens({ status }: Pick<SessionState, 'status'>) {
  const reducedMotion = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'none' : 'default',
      }}
    >
      {status === 'signed_out' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {status === 'no_profile' && (
        <Stack.Screen name="NoProfile" component={NoProfileScreen} />
      )}
      {status === 'signed_in' && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Punch"
            component={PunchScreen}
            options={{ animation: reducedMotion ? 'none' : 'fade_from_bottom' }}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Permissions" component={AskPermissionsScreen} />
          <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="Correction" component={CorrectionScreen} />
          <Stack.Screen name="Sharing" component={SharingScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
          <Stack.Screen name="MemberMonth" component={MemberMonthScreen} />
          <Stack.Screen name="NewLeave" component={NewLeaveScreen} />
          <Stack.Screen name="LeaveDetail" component={LeaveDetailScreen} />
          <Stack.Screen name="Requests" component={RequestsScreen} />
          <Stack.Screen name="NewRequest" component={NewRequestScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="Payslips" component={PayslipsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
