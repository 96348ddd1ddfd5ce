import type { Language } from '@lerem/core/api/fields';
import type { News } from '@lerem/core/api/notifications';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

export interface Wording {
  title: string;
  body: string;
}

type Subjects = Partial<
  Pick<Extract<News, { kind: 'new_request_to_approve' }>, 'leave' | 'request'>
>;

/** Words a notification in the reader's present language. */
export function wordNews(
  news: News,
  language: Language,
  timezone: string,
): Wording {
  const t = i18n.getFixedT(language);
  const format = createFormat(language, timezone);

  function subject({ leave, request }: Subjects): string {
    if (leave) {
      return format.list([
        format.localName(leave.typeName),
        format.dateRange(leave.startDate, leave.endDate),
      ]);
    }
    // A correction's title was written by the app, in its sender's language.
    return request?.type === 'attendance_correction' && request.forDate
      ? t('news.correctionFor', { date: format.date(request.forDate) })
      : format.isolate(request?.title ?? '');
  }

  switch (news.kind) {
    case 'leave_decided':
      return { title: t(`news.leave.${news.status}`), body: subject(news) };
    case 'request_decided':
      return { title: t(`news.request.${news.status}`), body: subject(news) };
    case 'payslip_published':
      return {
        title: t(news.replaced ? 'news.payslipReplaced' : 'news.payslipReady'),
        body: format.month(news.periodMonth),
      };
    case 'new_request_to_approve':
      return {
        title: t(news.leave ? 'news.leaveToApprove' : 'news.requestToApprove', {
          name: format.isolate(news.employeeName),
        }),
        body: subject(news),
      };
    case 'punch_rejected':
      return {
        title: t(`news.punchRejected.${news.punchKind}`),
        body: t('news.rejection', {
          when: format.dateTime(news.deviceTime),
          reason: t(`sync.reasons.${news.reason}`),
        }),
      };
  }
}
