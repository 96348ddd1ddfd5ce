export interface Happening {
  at: number;
  happen(): Promise<unknown>;
}

/** Oldest first, since lists and inboxes keep the order in which things were written. */
export async function play(happenings: Happening[]): Promise<void> {
  for (const { happen } of happenings.toSorted((a, b) => a.at - b.at)) {
    await happen();
  }
}
