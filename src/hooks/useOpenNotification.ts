import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { Notification } from '@lerem/core/api/notifications';
import { useMarkReadMutation } from '../redux/endpoints/notifications';

/** Marks a notification as read, and opens what it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkReadMutation();

  /** `navigate` alone would reuse another request's screen, and lose its comment. */
  function openRequest(screen: 'LeaveDetail' | 'RequestDetail', id: string) {
    navigation.dispatch(({ routes }) => {
      const shown = routes.at(-1)?.params ?? {};
      return 'id' in shown && shown.id === id
        ? CommonActions.navigate(screen, { id })
        : StackActions.push(screen, { id });
    });
  }

  return ({ id, refId, news, readAt }) => {
    if (!readAt) {
      markRead(id);
    }
    switch (news.kind) {
      case 'leave_decided':
        return openRequest('LeaveDetail', refId);
      case 'request_decided':
        return openRequest('RequestDetail', refId);
      case 'new_request_to_approve':
        return openRequest(news.leave ? 'LeaveDetail' : 'RequestDetail', refId);
      case 'payslip_published':
        return navigation.navigate('Payslips', { openId: refId });
      case 'punch_rejected':
        return navigation.navigate('Day', { date: news.date });
    }
  };
}
