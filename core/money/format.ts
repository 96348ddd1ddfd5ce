/**
 * Decimals that amounts are written with, where that is not two. Some, such
 * as IQD, have smaller units on paper that nobody is paid in.
 */
const WHOLE =
  'AFN ALL BIF CLP DJF GNF IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER';
const THOUSANDTHS = 'BHD JOD KWD LYD OMR TND';

function usualDecimals(currency: string): number {
  if (WHOLE.includes(currency)) {
    return 0;
  }
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/**
 * Writes a decimal string with grouped Latin digits and the currency's usual
 * decimals. It works on the text, and shows more decimals rather than round.
 */
export function formatAmount(amount: string, currency: string): string {
  const [whole = '', fraction = ''] = amount.split('.');
  const grouped = whole.replace(/\d(?=(\d{3})+$)/g, '$&,');
  const decimals = fraction
    .replace(/0+$/, '')
    .padEnd(usualDecimals(currency), '0');
  return decimals ? `${grouped}.${decimals}` : grouped;
}
