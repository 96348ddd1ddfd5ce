import { addMonths, monthOf } from '@lerem/core/time/dates';
import { todayOf, type Demo } from './demo';
import { payslipPdf } from './documents';
import { LOGINS } from './people';

const OVERTIME = 17_500;
const PENSION_SHARE = 0.05;

export async function publishPayslips(demo: Demo, monthsAgo: number) {
  const periodMonth = addMonths(monthOf(todayOf(demo)), -monthsAgo);
  for (const { name, email, pay } of Object.values(LOGINS)) {
    if (pay === null) {
      continue;
    }
    const overtime = OVERTIME * (1 + (Number(periodMonth.slice(5)) % 4));
    const pension = Math.round(pay * PENSION_SHARE);
    const net = pay + overtime - pension;
    await demo.hr.publishPayslip({
      email,
      periodMonth,
      netPay: String(net),
      currency: 'IQD',
      pdf: await payslipPdf(name, periodMonth, [
        ['Salary', pay],
        ['Overtime', overtime],
        ['Pension', -pension],
        ['Net pay', net],
      ]),
    });
  }
}
