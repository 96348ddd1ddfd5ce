import { HOUR } from '@lerem/core/time/units';
import { expect } from 'vitest';
import type { Company } from './support/company';
import { journey } from './support/journey';

const pdf = (text: string) => Buffer.from(`%PDF-1.7\n%${text}\n%%EOF`);

async function openPayslips(company: Company) {
  const me = await company.hire();
  const publish = (netPay: string) =>
    company.hr.publishPayslip({
      email: me.email,
      periodMonth: '2027-02',
      netPay,
      currency: 'IQD',
      pdf: pdf(netPay),
    });
  await publish('1250000');
  const phone = await company.open(me);
  await phone.tap('Payslips');
  await phone.see('1,250,000 IQD');

  async function read() {
    await phone.tap(/^February 2027/);
    return phone.readOpenedPdf();
  }
  return { phone, publish, read };
}

journey('opens a payslip online, and again offline', async ({ company }) => {
  const { phone, read } = await openPayslips(company);
  expect(await read()).toEqual(pdf('1250000'));
  await phone.see('Saved on this phone');
  await phone.expectAccessible();

  await phone.set({ network: 'airplane' });
  await phone.restart();
  await phone.tap('Payslips');
  expect(await read()).toEqual(pdf('1250000'));
});

journey(
  'keeps nothing of a refused download, and gets it on a later try',
  async ({ company }) => {
    const { phone, read } = await openPayslips(company);
    const { pool } = company.database;
    const { rows } = await pool.query(
      'delete from private.payslip_files returning *',
    );
    await phone.tap('February 2027');
    await phone.see('This is no longer available');

    await phone.set({ network: 'airplane' });
    await phone.tap('February 2027');
    await phone.see('This needs a connection', 'Connect to download');

    await pool.query(
      'insert into private.payslip_files values ($1, $2)',
      Object.values(rows[0]),
    );
    await phone.set({ network: 'online' });
    expect(await read()).toEqual(pdf('1250000'));
  },
);

journey(
  'opens the new version from the notification of a replaced slip',
  async ({ company }) => {
    const { phone, publish, read } = await openPayslips(company);
    await read();
    await phone.tap('Back');
    await publish('1300000.5');
    await phone.tap(/February 2027/);
    expect(await phone.readOpenedPdf()).toEqual(pdf('1300000.5'));
    await phone.see('1,300,000.5 IQD');
  },
);

journey('renews an expired token for a download', async ({ company }) => {
  const { read } = await openPayslips(company);
  company.clock.advance(2 * HOUR);
  expect(await read()).toEqual(pdf('1250000'));
});
