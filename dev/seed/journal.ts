import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import {createNoteLink} from '@inkleaf/model/links';
import type {SyncResponse} from '@inkleaf/model/protocol';
import {format, subDays} from 'date-fns';
import type {SeedAccounts} from './accounts';
import {createRichNote} from './createSeedNote';

/** By age in days. `[[Words]]` links to the note whose title contains them. */
const ENTRIES = new Map([
  [
    1,
    'Walked to work. The new outline finally makes sense, and [[This week]] looks possible after all.',
  ],
  [
    2,
    'Two calls, one good idea about the onboarding. Added it to [[Ideas]] before I could forget.',
  ],
  [3, 'Back at the desk. Cleared the inbox and planned [[This week]].'],
  [
    5,
    'Rain all day. Made [[caldo verde]] and read about temples for [[Kyoto]].',
  ],
  [
    12,
    'Long lunch with Mei by the river. She lent me two books for the [[Reading list]].',
  ],
]);

/** Gives one account a journal whose entries link to its other notes. */
export async function seedJournal({ana}: SeedAccounts): Promise<void> {
  const {notes} = await ana.api.sendRequest<SyncResponse>('GET', '/sync');

  function formatLink(_match: string, text: string): string {
    const note = notes.find(({title}) => title.includes(text));
    if (!note) {
      throw new Error(`no seeded note has "${text}" in its title`);
    }
    return `[${text}](${createNoteLink(note.id)})`;
  }

  for (const [ageInDays, text] of ENTRIES) {
    const date = subDays(new Date(), ageInDays);
    await createRichNote(ana, ageInDays, {
      title: format(date, 'EEEE d MMMM yyyy'),
      journalDate: format(date, 'yyyy-MM-dd'),
      blocks: convertMarkdownToBlocks(
        text.replace(/\[\[(.+?)\]\]/g, formatLink),
      ),
    });
  }
}
