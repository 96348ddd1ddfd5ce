import { useNavigation } from '@react-navigation/native';
import type { Notification } from '@lerem/core/api/notifications';
import { useMarkReadMutation } from '../redux/endpoints/notifications';

/** Marks a notification as read, and opens what it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkReadMutation();

  return ({ id, refId, news, readAt }) => {
    if (!readAt) {
      markRead(id);
    }
    switch (news.kind) {
      case 'leave_decided':
        return navigation.navigate('LeaveDetail', { id: refId });
      case 'request_decided':
        return navigation.navigate('RequestDetail', { id: refId });
      case 'new_request_to_approve':
        return navigation.navigate(
          news.leave ? 'LeaveDetail' : 'RequestDetail',
          { id: refId },
        );
      case 'payslip_published':
        return navigation.navigate('Payslips', { openId: refId });
      case 'punch_rejected':
        return navigation.navigate('Day', { date: news.date });
    }
  };
}
