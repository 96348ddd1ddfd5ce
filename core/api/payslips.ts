import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, instant, month, nextCursor, pageQuery } from './fields';

const payslip = z.object({
  id,
  employeeId: id,
  periodMonth: month,
  /** A decimal string, exactly as HR gave it. */
  netPay: z.string(),
  currency: z.string(),
  /** Goes up each time HR replaces the slip. */
  version: z.number(),
  publishedAt: instant,
});
export type Payslip = z.infer<typeof payslip>;

/** The latest month first. */
export const listPayslips = endpoint({
  method: 'GET',
  path: '/payslips',
  access: 'employee',
  query: pageQuery,
  response: z.object({ payslips: z.array(payslip), nextCursor }),
});

/** The PDF, for its owner alone. */
export const getPayslipFile = endpoint({
  method: 'GET',
  path: '/payslips/:id/file',
  access: 'employee',
  params: byId,
});
