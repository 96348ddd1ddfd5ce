import type { News } from '@lerem/core/api/notifications';
import { expect, it } from 'vitest';
import { wordNews } from './word-news';

const leave = {
  typeName: { en: 'Annual', ar: 'سنوية', ckb: 'ساڵانە' },
  startDate: '2027-03-17',
  endDate: '2027-03-19',
};
const request = {
  type: 'attendance_correction',
  title: 'x',
  forDate: '2027-03-04',
} as const;

const CASES: [string, string, News][] = [
  [
    'Your leave was approved',
    'Annual, 17–\u206019\u00a0Mar',
    { kind: 'leave_decided', status: 'approved', leave },
  ],
  [
    'Your request was rejected',
    'Attendance correction for 4\u00a0Mar',
    { kind: 'request_decided', status: 'rejected', request },
  ],
  [
    'Your payslip was updated',
    'February 2027',
    { kind: 'payslip_published', periodMonth: '2027-02', replaced: true },
  ],
  [
    '\u2068شیلان\u2069 asked for leave',
    'Annual, 17–\u206019\u00a0Mar',
    {
      kind: 'new_request_to_approve',
      employeeName: 'شیلان',
      leave,
      request: null,
    },
  ],
  [
    'Your clock-in was rejected',
    '5\u00a0Mar, 01:30. It was made outside your site. You can ask for a correction.',
    {
      kind: 'punch_rejected',
      punchKind: 'in',
      deviceTime: '2027-03-04T22:30:00Z',
      date: '2027-03-05',
      reason: 'outside_site',
    },
  ],
];

it.each(CASES)(
  'words "%s" in every language, with Latin digits',
  (title, body, news) => {
    expect(wordNews(news, 'en', 'Asia/Baghdad')).toEqual({ title, body });
    for (const language of ['ar', 'ckb'] as const) {
      expect(
        Object.values(wordNews(news, language, 'Asia/Baghdad')).join(),
      ).not.toMatch(/[a-z٠-٩۰-۹]/i);
    }
  },
);
