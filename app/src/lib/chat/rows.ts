import { getSeoulDate, MINUTE_MS, type CalendarDate, type EpochMs, type Message } from '@bulbit/domain';

import type { QueuedMessage } from './queuedMessage';

export type ChatEntry = Message | QueuedMessage;

export interface ChatRow {
  entry: ChatEntry;
  /** Set on the first row of a day. */
  separatorDate: CalendarDate | null;
  /** False when the next row shows the same sender, minute and read mark. */
  isTimeShown: boolean;
}

interface ChatSources {
  /** From the listener, newest first. */
  stored: Message[];
  /** From the replies of `sendMessage`, which can arrive before the snapshot. Oldest first. */
  confirmed: Message[];
  /** Oldest first. */
  queued: QueuedMessage[];
}

export function isQueued(entry: ChatEntry): entry is QueuedMessage {
  return 'status' in entry;
}

function getEntryTime(entry: ChatEntry): EpochMs {
  return isQueued(entry) ? entry.createdAt : entry.sent_at;
}

function hasSameFootnote(entry: ChatEntry, next: ChatEntry | undefined): boolean {
  if (!next || isQueued(entry) || isQueued(next)) return false;
  return (
    entry.sender_id === next.sender_id &&
    Math.floor(entry.sent_at / MINUTE_MS) === Math.floor(next.sent_at / MINUTE_MS) &&
    (entry.read_at === null) === (next.read_at === null)
  );
}

/** Returns the rows newest first. A message that is in several sources has one row. */
export function buildChatRows({ stored, confirmed, queued }: ChatSources): ChatRow[] {
  const newestSequence = stored[0]?.sequence ?? 0;
  const delivered = [...stored]
    .reverse()
    .concat(confirmed.filter(({ sequence }) => sequence > newestSequence));
  const deliveredIds = new Set(delivered.map(({ id }) => id));
  const entries: ChatEntry[] = [...delivered, ...queued.filter(({ id }) => !deliveredIds.has(id))];

  // A queued message can be older than the rows above it, and then starts no earlier day.
  let latestDate = '';
  const rows = entries.map((entry, index) => {
    const date = getSeoulDate(getEntryTime(entry));
    const separatorDate = date > latestDate ? date : null;
    latestDate = separatorDate ?? latestDate;
    return { entry, separatorDate, isTimeShown: !hasSameFootnote(entry, entries[index + 1]) };
  });
  return rows.reverse();
}
