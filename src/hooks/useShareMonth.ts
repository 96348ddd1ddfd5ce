import type { MonthRecord } from '@lerem/core/history/month';
import { monthFile } from '../services/history/month-file';
import type { Outcome } from '../types/failure';
import { usePreferences } from './usePreferences';
import { useProfile } from './useProfile';
import { useRuntime } from './useRuntime';

/** Offers a month as a CSV file in the phone's share sheet. */
export function useShareMonth(): (record: MonthRecord) => Outcome {
  const { device, services } = useRuntime();
  const { language } = usePreferences();
  const profile = useProfile();
  return record =>
    services.attempt(() =>
      device.documents.share(monthFile(record, profile, language)),
    );
}
