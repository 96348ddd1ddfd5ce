import { PAGE_SIZE } from '@lerem/core/api/fields';
import { getPayslipFile, listPayslips } from '@lerem/core/api/payslips';
import { addMonths } from '@lerem/core/time/dates';
import { expect, it } from 'vitest';
import type { NewPayslip } from '../../dev/company/hr-console';
import { describeContract, describeOn } from '../support/contract';
import { about, hireTeam, newsFor } from '../support/self-service';
import type { Person } from '../support/world';

const pdf = (text: string) =>
  Buffer.from(`%PDF-1.7\n%\xff\0${text}\n%%EOF`, 'latin1');

const slipOf = ({ email }: Person, rest: Partial<NewPayslip> = {}) => ({
  email,
  periodMonth: '2027-02',
  netPay: '1250000',
  currency: 'IQD',
  pdf: pdf('February'),
  ...rest,
});

const payslipsOf = async (person: Person) =>
  (await person.call(listPayslips)).payslips;

describeContract('payslips', world => {
  it('gives the exact amount and file to their owner alone, who is told', async () => {
    const { me, manager } = await hireTeam(world);
    await world.hr.publishPayslip(slipOf(me, { netPay: '900719925474099.35' }));
    const [slip] = await payslipsOf(me);
    expect(slip).toMatchObject({
      periodMonth: '2027-02',
      netPay: '900719925474099.35',
      currency: 'IQD',
    });
    expect(await newsFor(me)).toMatchObject([
      { kind: 'payslip_published', refId: slip.id, replaced: false },
    ]);

    const file = await me.send(getPayslipFile, about(slip));
    expect(file.body).toEqual(pdf('February'));
    expect(file.headers.get('content-type')).toBe('application/pdf');
    expect(file.headers.get('cache-control')).toContain('no-store');
    expect(await manager.refusal(getPayslipFile, about(slip))).toBe(
      'not_found',
    );
    expect(await payslipsOf(manager)).toEqual([]);
  });

  it('gives a replaced slip a new version, and says that it changed', async () => {
    const me = await world.hire();
    await world.hr.publishPayslip(slipOf(me));
    const [first] = await payslipsOf(me);
    await world.hr.publishPayslip(
      slipOf(me, { netPay: '1300000', pdf: pdf('Corrected') }),
    );

    expect(await payslipsOf(me)).toMatchObject([
      { id: first.id, version: 2, netPay: '1300000' },
    ]);
    expect(await me.call(getPayslipFile, about(first))).toEqual(
      pdf('Corrected'),
    );
    expect(await newsFor(me)).toMatchObject([
      { replaced: true },
      { replaced: false },
    ]);
  });

  it('pages them, the latest month first', async () => {
    const me = await world.hire();
    const months = Array.from({ length: PAGE_SIZE + 2 }, (_, index) =>
      addMonths('2027-02', -index),
    );
    await Promise.all(
      months.map(periodMonth =>
        world.hr.publishPayslip(slipOf(me, { periodMonth })),
      ),
    );
    const first = await me.call(listPayslips);
    const second = await me.call(listPayslips, {
      query: { cursor: first.nextCursor },
    });
    expect(
      [...first.payslips, ...second.payslips].map(slip => slip.periodMonth),
    ).toEqual(months);
    expect(second.nextCursor).toBeNull();
  });
});

describeOn('postgres', 'publish_payslip', world => {
  it.each([
    ' 2027-2 ',
    '2027/02',
    '02.2027',
    '٢٠٢٧-٠٢',
    '\u200f۲۰۲۷ – ۲',
    '2027-02-01',
  ])(
    'reads the month %j, and tidies the address and currency',
    async periodMonth => {
      const me = await world.hire();
      const email = ` ${me.email.toUpperCase()}\u200e`;
      await world.hr.publishPayslip(
        slipOf(me, { email, periodMonth, currency: ' usd' }),
      );
      expect(await payslipsOf(me)).toMatchObject([
        { periodMonth: '2027-02', currency: 'USD' },
      ]);
    },
  );

  it.each([
    [{ email: 'nobody@acme.example' }, 'No employee has'],
    [{ periodMonth: '2027-13' }, 'is not a month'],
    [{ periodMonth: '01/02/2027' }, 'is not a month'],
    [{ periodMonth: null }, 'is not a month'],
    [{ currency: 'IDQ' }, 'is not a currency'],
    [{ currency: null }, 'is not a currency'],
    [{ netPay: null }, 'is missing'],
    [{ netPay: 'NaN' }, 'not an amount of money'],
    [{ netPay: '1234.5600000001' }, 'more decimals than any currency'],
    [{ pdf: Buffer.from('C:\\slips\\february.pdf') }, 'is not a PDF'],
    [{ pdf: null }, 'is not a PDF'],
  ])('refuses %o in plain words', async (fields, words) => {
    const me = await world.hire();
    await expect(world.hr.publishPayslip(slipOf(me, fields))).rejects.toThrow(
      words,
    );
    expect(await newsFor(me)).toEqual([]);
  });

  it('refuses a file over 10 MB', async () => {
    const slip = slipOf(await world.hire(), {
      pdf: pdf(' '.repeat(10 * 2 ** 20)),
    });
    await expect(world.hr.publishPayslip(slip)).rejects.toThrow(
      'larger than 10 MB',
    );
  });

  it('disturbs nobody when the same import runs twice', async () => {
    const me = await world.hire();
    await world.hr.publishPayslip(slipOf(me));
    await world.hr.publishPayslip(slipOf(me));
    expect(await payslipsOf(me)).toMatchObject([{ version: 1 }]);
    expect(await newsFor(me)).toHaveLength(1);
  });
});
