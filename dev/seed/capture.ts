import {writeFile} from 'node:fs/promises';
import {withTemporaryFile} from '@inkleaf/server/attachments/temporaryFiles';
import type {ServerContext} from '@inkleaf/server/core/context';
import {getInbox} from '@inkleaf/server/inbox/inboxes';
import {receiveMessage} from '@inkleaf/server/inbox/receiveMessage';
import {createPdf} from '@inkleaf/server/previews/testing/documents';
import {createTransport} from 'nodemailer';
import type {SeedAccount, SeedAccounts} from './accounts';
import {createSeedNote} from './createSeedNote';

/** Hands the message to the inbox directly, because the SMTP listener opens after the seed. */
async function seedMailedNote(
  context: ServerContext,
  {user}: SeedAccount,
): Promise<void> {
  const {message} = await createTransport({streamTransport: true}).sendMail({
    from: user.email,
    to: user.inboxAddress,
    subject: 'Fwd: Your booking at Hotel Kamogawa',
    html: `<p>Dear Ms Ribeiro,</p>
      <p>Thank you for booking with us. Your reference is <b>KM-20418</b>.</p>
      <ul><li>Check-in from 15:00</li><li>Twin room with a river view, four nights</li><li>Breakfast included</li></ul>`,
    attachments: [
      {
        filename: 'Booking confirmation.pdf',
        content: Buffer.from(createPdf(['Hotel Kamogawa: KM-20418'])),
      },
    ],
  });
  await withTemporaryFile(async filePath => {
    await writeFile(filePath, message);
    await receiveMessage(context, {
      origin: {ip: '127.0.0.1', helo: 'localhost', sender: user.email},
      inboxes: [await getInbox(context, user.inboxAddress)],
      filePath,
      isTruncated: false,
    });
  });
}

/** Marks an ordinary note as a clip, so that seeding fetches nothing. */
async function seedClip(
  {db}: ServerContext,
  account: SeedAccount,
): Promise<void> {
  const {id} = await createSeedNote(account, {
    fileName: 'plain-text-notes.md',
    ageInDays: 4,
  });
  await db
    .updateTable('notes')
    .set({source: 'web', sourceUrl: 'https://example.com/essays/notes'})
    .where('id', '=', id)
    .execute();
}

export async function seedCapture(
  {ana}: SeedAccounts,
  context: ServerContext,
): Promise<void> {
  await ana.api.backdateRequests(2, () => seedMailedNote(context, ana));
  await seedClip(context, ana);
}
