import type {Account} from './accounts';
import type {Device} from './Device';
import type {Link} from './FaultyTransport';
import type {Random} from './Random';

/** Each write is a text that occurs nowhere else. */
export const TEXT_PATTERN = /\btext \d+\./g;

interface Write {
  noteId: string;
  device: Device;
  isTitle: boolean;
  /** Someone saw the text and then replaced or deleted it, so it may disappear. */
  isReplaced: boolean;
}

/** One seed's group, with its users and their devices. */
export interface Scenario {
  random: Random;
  link: Link;
  spaceId: string;
  ownerDevice: Device;
  /** The accounts other than the group's owner. */
  members: Account[];
  devices: Device[];
  /** By text. */
  writes: Map<string, Write>;
  /** The notes that someone has asked to delete permanently. */
  purgedNoteIds: Set<string>;
  /** The steps so far, for the report of a failure. */
  trace: string[];
}

export function createText(
  {writes, trace}: Scenario,
  write: Pick<Write, 'noteId' | 'device'> & Partial<Write>,
): string {
  const text = `text ${writes.size}.`;
  writes.set(text, {isTitle: false, isReplaced: false, ...write});
  trace.push(`  writes "${text}"`);
  return text;
}

export function markReplaced({writes, trace}: Scenario, value: unknown): void {
  for (const text of JSON.stringify(value).match(TEXT_PATTERN) ?? []) {
    const write = writes.get(text);
    if (write) {
      write.isReplaced = true;
      trace.push(`  replaces "${text}"`);
    }
  }
}
