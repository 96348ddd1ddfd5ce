import type { Calendar } from '@lerem/core/api/calendar';
import type { DateRange } from '@lerem/core/time/dates';
import type { Employee } from '../employees/store';

export type Scheduled = Pick<Employee, 'id' | 'timezone'>;

export interface CalendarStore {
  between(employee: Scheduled, range: DateRange): Promise<Calendar>;
  /** For each employee in turn. */
  ofEach(employees: Scheduled[], range: DateRange): Promise<Calendar[]>;
}
