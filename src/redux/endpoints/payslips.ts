import { listPayslips } from '@lerem/core/api/payslips';
import { openPayslip } from '../../services/payslips/payslip-files';
import { api, calls, keptOffline, runs } from '../api';
import { atCursor, pagedByCursor } from './paging';

export const payslipsApi = api.injectEndpoints({
  endpoints: build => ({
    payslips: build.infiniteQuery({
      queryFn: calls(listPayslips, atCursor),
      providesTags: ['Payslips'],
      ...pagedByCursor,
      ...keptOffline,
    }),
    savedDocuments: build.query({
      queryFn: runs(({ device }) => device.documents.list()),
      providesTags: ['Documents'],
    }),
    openPayslip: build.mutation({
      queryFn: runs(openPayslip),
      invalidatesTags: ['Documents'],
    }),
  }),
});
