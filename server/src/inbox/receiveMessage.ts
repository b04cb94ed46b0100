import {once} from 'es-toolkit';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {authenticateSender, type SmtpOrigin} from './authenticateSender';
import {recordRejection} from './imports';
import {getAuthorId, type Inbox} from './inboxes';
import {readSubject} from './mime/parseMime';
import type readMessage from './mime/readMessage.worker';
import {saveMessage} from './saveMessage';
import {isPermanentRefusal, SmtpRefusal} from './SmtpRefusal';

interface Delivery {
  origin: SmtpOrigin;
  inboxes: readonly Inbox[];
  filePath: string;
  /** True if the file has only the first `MAX_MESSAGE_BYTES` of the message. */
  isTruncated: boolean;
}

const MAX_MESSAGE_MEGABYTES = 75;
/** Leaves room for a 50 MB file in Base64. */
export const MAX_MESSAGE_BYTES = MAX_MESSAGE_MEGABYTES * 1024 * 1024;
const CONVERSION_TIMEOUT_MS = 120_000;

/** Returns the refusal for an error that another delivery would repeat, and throws any other. */
function toPermanentRefusal(error: unknown): SmtpRefusal {
  if (isPermanentRefusal(error)) {
    return error;
  }
  if (error instanceof HttpError) {
    return new SmtpRefusal(error.status === 413 ? 552 : 550, error.message);
  }
  if ((error as NodeJS.ErrnoException).code === 'EMAXLEN') {
    return new SmtpRefusal(552, 'The message has too many headers.');
  }
  throw error;
}

async function convertMessageFile({workers}: ServerContext, filePath: string) {
  const message = await workers.runTask<typeof readMessage>(
    'inbox/mime/readMessage.worker',
    filePath,
    CONVERSION_TIMEOUT_MS,
  );
  if (!message) {
    throw new SmtpRefusal(552, 'The message has too many parts.');
  }
  return message;
}

/**
 * Saves the message in each inbox that takes it, and records why the others did not. SMTP has one reply
 * for all recipients, so it throws an `SmtpRefusal` only if none did. After any other error the sender
 * delivers again, and the inboxes that have the message skip it.
 */
export async function receiveMessage(
  context: ServerContext,
  {origin, inboxes, filePath, isTruncated}: Delivery,
): Promise<void> {
  const subject = await readSubject(filePath).catch((error: unknown) => {
    throw toPermanentRefusal(error);
  });
  const {fromAddress, refusal: senderRefusal} = await authenticateSender(
    context,
    filePath,
    origin,
  );
  const loadMessage = once(() => convertMessageFile(context, filePath));

  const refusals: SmtpRefusal[] = [];
  for (const inbox of inboxes) {
    const summary = {spaceId: inbox.id, fromAddress, subject};
    try {
      if (isTruncated) {
        throw new SmtpRefusal(
          552,
          `The message is larger than ${MAX_MESSAGE_MEGABYTES} MB.`,
        );
      }
      if (senderRefusal) {
        throw senderRefusal;
      }
      const authorId = await getAuthorId(context.db, inbox, fromAddress);
      await saveMessage(context, authorId, summary, await loadMessage());
    } catch (error) {
      const refusal = toPermanentRefusal(error);
      await recordRejection(context, summary, refusal.message);
      refusals.push(refusal);
    }
  }
  if (refusals[0] && refusals.length === inboxes.length) {
    throw refusals[0];
  }
}
