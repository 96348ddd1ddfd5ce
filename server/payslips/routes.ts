import { getPayslipFile, listPayslips } from '@lerem/core/api/payslips';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { PAGE_LIMIT, pageOf } from '../http/page';
import { route } from '../http/route';

export function payslipRoutes(app: FastifyInstance, { db }: Deps): void {
  route(app, listPayslips, async ({ employee, query }) => {
    const { rows, nextCursor } = pageOf(
      await db.payslips.listOf(employee.id, query.cursor, PAGE_LIMIT),
    );
    return { payslips: rows, nextCursor };
  });

  route(app, getPayslipFile, async ({ employee, params, reply }) => {
    const file = await db.payslips.file(employee.id, params.id);
    if (!file) {
      throw new ApiError('not_found', 'There is no such payslip.');
    }
    reply.headers({
      'content-type': 'application/pdf',
      'content-disposition': `attachment; filename="payslip-${file.periodMonth}.pdf"`,
    });
    return file.pdf;
  });
}
