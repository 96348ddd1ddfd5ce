import { useEffect, useEffectEvent } from 'react';
import type { Payslip } from '@lerem/core/api/payslips';
import { payslipsApi } from '../redux/endpoints/payslips';
import { payslipFile } from '../services/payslips/payslip-files';
import { useFormat } from './useFormat';
import { usePages } from './usePages';
import { asFailure, outcomeOf } from './useRemote';
import { useToast } from './useToast';

/** The list of payslips. Each new `link` opens the one that it names. */
export function usePayslips(link: { openId?: string } | undefined) {
  const format = useFormat();
  const toast = useToast();
  const query = payslipsApi.usePayslipsInfiniteQuery();
  const { pages, ...list } = usePages(query);
  const saved = payslipsApi.useSavedDocumentsQuery();
  const [view, viewing] = payslipsApi.useOpenPayslipMutation();

  async function open(payslip: Payslip) {
    if (viewing.isLoading) {
      return;
    }
    const title = format.month(payslip.periodMonth);
    const failure = await outcomeOf(view({ payslip, title }));
    if (failure) {
      toast.failure(failure);
    }
  }

  const openLatest = useEffectEvent(async (id: string) => {
    // The kept list may lack the slip, or hold the version that HR replaced.
    const { data, error } = await query.refetch();
    const payslip = data?.pages
      .flatMap(page => page.payslips)
      .find(slip => slip.id === id);
    if (payslip) {
      await open(payslip);
    } else {
      toast.failure(error ? asFailure(error) : { code: 'not_found' });
    }
  });

  useEffect(() => {
    if (link?.openId) {
      void openLatest(link.openId);
    }
  }, [link]);

  const openingId = viewing.isLoading && viewing.originalArgs?.payslip.id;
  return {
    ...list,
    open,
    payslips: pages
      .flatMap(page => page.payslips)
      .map(payslip => ({
        payslip,
        saved: saved.data?.includes(payslipFile(payslip)) ?? false,
        opening: payslip.id === openingId,
      })),
  };
}
