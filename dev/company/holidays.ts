import type { LocalName } from '@lerem/core/api/fields';
import { addDays, datesIn, daysBetween } from '@lerem/core/time/dates';
import { periodOf, todayOf, type Demo } from './demo';
import { isWeekday } from './rota';

const YEARLY: Record<string, LocalName> = {
  '01-01': {
    en: 'New Year’s Day',
    ar: 'رأس السنة الميلادية',
    ckb: 'سەری ساڵی زایینی',
  },
  '03-05': { en: 'Uprising Day', ar: 'ذكرى الانتفاضة', ckb: 'یادی ڕاپەڕین' },
  '03-21': { en: 'Newroz', ar: 'عيد نوروز', ckb: 'نەورۆز' },
  '05-01': { en: 'Labour Day', ar: 'عيد العمال', ckb: 'ڕۆژی کرێکاران' },
  '10-03': { en: 'National Day', ar: 'اليوم الوطني', ckb: 'ڕۆژی نیشتمانی' },
  '12-25': { en: 'Christmas Day', ar: 'عيد الميلاد', ckb: 'کریسمس' },
};

const COMPANY_DAY = {
  en: 'Company day',
  ar: 'يوم الشركة',
  ckb: 'ڕۆژی کۆمپانیا',
};

/** A year of holidays. One is always near, and none empties today's board. */
export async function addHolidays(demo: Demo): Promise<void> {
  const today = todayOf(demo);
  const dates = datesIn({
    from: periodOf(demo).from,
    to: addDays(today, 365),
  }).filter(date => Math.abs(daysBetween(today, date)) > 1);
  const yearly = (date: string) => YEARLY[date.slice(5)];
  const companyDay = dates.find(
    date => date > today && isWeekday(date) && !yearly(date),
  );
  for (const date of dates) {
    const name = date === companyDay ? COMPANY_DAY : yearly(date);
    if (name) {
      await demo.hr.addHoliday(date, name);
    }
  }
}
