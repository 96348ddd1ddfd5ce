import { fillPath } from '@lerem/core/api/endpoint';
import { getPayslipFile, type Payslip } from '@lerem/core/api/payslips';
import type { Account } from '../account';
import { FailureError } from '../failure';

const stemOf = ({ periodMonth, id }: Payslip) => `payslip-${periodMonth}-${id}`;

/** The version is in the name, so a slip that HR replaced is never shown. */
export function payslipFile(payslip: Payslip): string {
  return `${stemOf(payslip)}-${payslip.version}.pdf`;
}

/** Opens the PDF in the system's viewer, downloading it the first time. */
export async function openPayslip(
  { client, device: { documents } }: Account,
  { payslip, title }: { payslip: Payslip; title: string },
): Promise<null> {
  const file = payslipFile(payslip);
  const saved = await documents.list();
  if (!saved.includes(file)) {
    await client.downloadPdf(fillPath(getPayslipFile.path, payslip), file);
    const replaced = saved.filter(name => name.startsWith(stemOf(payslip)));
    await Promise.all(replaced.map(name => documents.remove(name)));
  }
  if ((await documents.open(file, title)) === 'no_viewer') {
    throw new FailureError('no_viewer');
  }
  return null;
}
