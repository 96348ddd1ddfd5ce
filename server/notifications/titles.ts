import type { Language } from '@lerem/core/api/fields';
import type { News, Notification } from '@lerem/core/api/notifications';
import type { StoredNotification } from './store';

const TITLES = {
  leave_decided: {
    approved: {
      en: 'Your leave was approved',
      ar: 'تمت الموافقة على إجازتك',
      ckb: 'مۆڵەتەکەت پەسەند کرا',
    },
    rejected: {
      en: 'Your leave was rejected',
      ar: 'رُفضت إجازتك',
      ckb: 'مۆڵەتەکەت ڕەت کرایەوە',
    },
    cancelled: {
      en: 'HR cancelled your leave',
      ar: 'ألغت الموارد البشرية إجازتك',
      ckb: 'سەرچاوە مرۆییەکان مۆڵەتەکەتیان هەڵوەشاندەوە',
    },
  },
  request_decided: {
    approved: {
      en: 'Your request was approved',
      ar: 'تمت الموافقة على طلبك',
      ckb: 'داواکارییەکەت پەسەند کرا',
    },
    rejected: {
      en: 'Your request was rejected',
      ar: 'رُفض طلبك',
      ckb: 'داواکارییەکەت ڕەت کرایەوە',
    },
  },
  payslip_published: {
    en: 'Your payslip is ready',
    ar: 'قسيمة راتبك جاهزة',
    ckb: 'پسوولەی مووچەکەت ئامادەیە',
  },
  new_request_to_approve: {
    en: 'A request is waiting for your decision',
    ar: 'طلب بانتظار قرارك',
    ckb: 'داواکارییەک چاوەڕوانی بڕیاری تۆیە',
  },
  punch_rejected: {
    en: 'A punch was rejected',
    ar: 'رُفضت إحدى بصماتك',
    ckb: 'تۆمارێکت ڕەت کرایەوە',
  },
};

function titles(news: News): Record<Language, string> {
  switch (news.kind) {
    case 'leave_decided':
      return TITLES.leave_decided[news.status];
    case 'request_decided':
      return TITLES.request_decided[news.status];
    default:
      return TITLES[news.kind];
  }
}

/** Worded when it is read, so that it follows a change of language. */
export function withTitle(
  { id, refId, news, readAt, createdAt }: StoredNotification,
  language: Language,
): Notification {
  const title = titles(news)[language];
  return { id, kind: news.kind, refId, title, news, readAt, createdAt };
}
