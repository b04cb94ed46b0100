import {normalizeName} from '@inkleaf/model/names';
import {
  getExpectedValues,
  listCorpusFiles,
  readCorpusFile,
} from '@inkleaf/model/testing/corpus';
import {expect, it} from 'vitest';
import {replaceSender} from '../../../dev/capture/replaceSender';
import {pullPage, readNote} from '../notes/testing/fixtures';
import {createTestUser} from '../testing/testServer';
import {useInboxServer} from './testing/inboxServer';

const {server, sendMail} = await useInboxServer();

/** Python leaves Base64 of an impossible length undecoded, and reports the length of that text. */
function matchSize(size) {
  return size % 4 === 1
    ? expect.toBeOneOf([size, Math.floor(size * 0.75)])
    : size;
}

it.each(listCorpusFiles('mail'))('imports %s', async path => {
  const expected = getExpectedValues(path);
  const account = await createTestUser(server);
  const {email: from, inboxAddress: to} = account.user;
  const raw = replaceSender(readCorpusFile(path), from);
  expect(await sendMail({envelope: {from, to}, raw})).toMatch(/^250/);

  const {notes, attachments} = await pullPage(account);
  const note = await readNote(account, notes[0].id);
  expect.soft(note.title).toBe(expected.subject || '(no subject)');
  expect
    .soft(normalizeName(note.bodyText))
    .toContain(normalizeName(expected.phrase ?? ''));
  for (const file of expected.attachments) {
    expect.soft(attachments).toContainEqual(
      expect.objectContaining({
        fileName: file.file_name?.normalize() ?? expect.any(String),
        sizeBytes:
          file.size === null ? expect.any(Number) : matchSize(file.size),
      }),
    );
  }
  expect(
    note.blocks.flatMap(block => block.fields.attachmentId ?? []).sort(),
  ).toEqual(attachments.map(({id}) => id).sort());
});
