import { getDay } from '@/core/calendar/dateTime';
import type { LocalDay } from '@/core/calendar/day';
import { getSignedAmount, type EntrySummary, type HistoryPage } from '@/core/entries';

interface DayItem {
  kind: 'day';
  day: LocalDay;
  netMinor: number;
}

interface EntryItem {
  kind: 'entry';
  entry: EntrySummary;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryItem = DayItem | EntryItem;

/** Flattens pages into day headers and entries. A header's total includes the day's entries that are not loaded yet. */
export function buildHistoryItems(pages: readonly HistoryPage[]): HistoryItem[] {
  const entries = pages.flatMap((page) => page.entries);
  const items: HistoryItem[] = [];
  let header: DayItem | undefined;

  for (const [index, entry] of entries.entries()) {
    const day = getDay(entry.occurredAt);
    if (header?.day !== day) {
      header = { kind: 'day', day, netMinor: 0 };
      items.push(header);
    }
    header.netMinor += getSignedAmount(entry);
    const isLastOfDay = !entries[index + 1]?.occurredAt.startsWith(day);
    items.push({ kind: 'entry', entry, isFirstOfDay: items.at(-1) === header, isLastOfDay });
  }

  if (header) header.netMinor += pages.at(-1)?.remainingNetMinor ?? 0;
  return items;
}
