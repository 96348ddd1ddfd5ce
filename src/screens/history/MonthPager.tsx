import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, monthOf } from '@lerem/core/time/dates';
import { Pager } from '../../components/days/Pager';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useFormat } from '../../hooks/useFormat';
import { useTodayDate } from '../../hooks/useTodayDate';

const MONTHS_ON_OFFER = 12;

interface Props {
  month: string;
  onChange(month: string): void;
}

export function MonthPager({ month, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useTodayDate());
  const [choosing, setChoosing] = useState(false);
  const options = Array.from({ length: MONTHS_ON_OFFER }, (_, monthsAgo) => {
    const value = addMonths(thisMonth, -monthsAgo);
    return { value, label: format.month(value) };
  });
  return (
    <>
      <Pager
        title={format.month(month)}
        previousLabel={t('history.previous')}
        nextLabel={t('history.next')}
        isLast={month >= thisMonth}
        onStep={step => onChange(addMonths(month, step))}
        onTitlePress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('history.chooseMonth')}
        options={options}
        value={month}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
