// The independent calculation: it shares no code with the product.

/** A punch as the employee remembers it. */
export interface Entry {
  kind: 'in' | 'out' | 'break_start' | 'break_end';
  at: number;
  /** False for someone else's face, and for a clock-out that awaits approval. */
  earns: boolean;
}

const BAGHDAD_OFFSET_MS = 3 * 3_600_000;

/** The minutes to be paid for each date. */
export function minutesByDate(diary: readonly Entry[]): Map<string, number> {
  const totals = new Map<string, number>();
  let date = '';
  let minutes = 0;
  let workingSince: number | null = null;

  for (const { kind, at, earns } of diary) {
    const minute = Math.floor(at / 60_000);
    if (kind === 'in') {
      date = new Date(at + BAGHDAD_OFFSET_MS).toISOString().slice(0, 10);
      minutes = 0;
      totals.set(date, totals.get(date) ?? 0);
    }
    minutes += minute - (workingSince ?? minute);
    workingSince = kind === 'in' || kind === 'break_end' ? minute : null;
    if (kind === 'out') {
      totals.set(date, (totals.get(date) ?? 0) + (earns ? minutes : 0));
    }
  }
  return totals;
}

/** How the stored punches differ from the diary. */
export function compare(
  diary: readonly Entry[],
  stored: readonly Omit<Entry, 'earns'>[],
) {
  const keys = new Set(stored.map(({ kind, at }) => `${kind} ${at}`));
  const found = diary.filter(({ kind, at }) =>
    keys.has(`${kind} ${at}`),
  ).length;
  return { lost: diary.length - found, doubled: stored.length - found };
}
