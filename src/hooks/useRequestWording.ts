import { useTranslation } from 'react-i18next';
import type { Approval } from '@lerem/core/api/approvals';
import { yearOf } from '@lerem/core/time/dates';
import { resources } from '../i18n/resources';
import { useFormat } from './useFormat';
import { useTodayDate } from './useTodayDate';

/** The two lines that name a request. */
export function useRequestWording(request: Approval) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = yearOf(useTodayDate());

  function dates(from: string, to = from) {
    const year = yearOf(from);
    const range = format.dateRange(from, to);
    // A range across New Year already names its years.
    return year === thisYear || year !== yearOf(to)
      ? range
      : `${range} ${year}`;
  }

  if (request.kind === 'leave') {
    return {
      title: format.list([
        format.localName(request.typeName),
        request.halfDay ? t('leave.aHalfDay') : format.days(request.days),
      ]),
      detail: dates(request.startDate, request.endDate),
    };
  }
  const type = t(`requestType.${request.type}`);
  const date = dates(request.forDate ?? format.dateOf(request.createdAt));
  // A form may fill the title in with the type's name, in the sender's language.
  const repeatsType = Object.values(resources).some(
    ({ translation }) =>
      translation.requestType[request.type] === request.title,
  );
  return repeatsType
    ? { title: type, detail: date }
    : {
        title: format.isolate(request.title),
        detail: format.list([type, date]),
      };
}
