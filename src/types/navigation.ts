import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RequestType } from '@lerem/core/api/requests';
import type { PunchKind } from '@lerem/core/attendance/model';

export type TabParams = {
  Today: undefined;
  History: undefined;
  Leave: undefined;
  /** A manager has Team in this place, and opens Schedule from Today. */
  Schedule: undefined;
  Team: { view?: 'map' | 'approvals' } | undefined;
};

export type StackParams = {
  SignIn: undefined;
  Code: { email: string };
  NoProfile: undefined;
  Privacy: undefined;
  /** Leads on to that punch, or with none to Enrollment. */
  Permissions: { punch: PunchKind } | undefined;
  Enrollment: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Punch: { kind: PunchKind };
  Settings: undefined;
  Passkeys: undefined;
  Day: { date: string; member?: { id: string; name: string } };
  Schedule: undefined;
  MemberMonth: { id: string; name: string };
  /** `add.time` is an ISO 8601 instant. */
  Correction: {
    date: string;
    add?: { kind: PunchKind; time: string };
    punchId?: string;
  };
  Sharing: { date: string };
  Notifications: undefined;
  NewLeave: undefined;
  LeaveDetail: { id: string };
  Requests: undefined;
  NewRequest: { type?: RequestType } | undefined;
  RequestDetail: { id: string };
  Payslips: { openId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
