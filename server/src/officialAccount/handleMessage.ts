import {findClipUrl, type SharedText} from '@inkleaf/model/clips';
import {createId} from '@inkleaf/model/ids';
import {createClip} from '../clips/createClip';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {computeSha256} from '../core/hash';
import {getLinkStatus, isLinkCode, linkFollower, unlinkFollower} from './links';
import type {MessageFields} from './messageXml';

export const REPLIES = {
  notLinked:
    'To save to your notes, open Inkleaf › Settings › Official account, and send me the code that it shows.',
  linked:
    'Linked. Send me an article, a link, a picture or text, and I’ll save it to Inkleaf.',
  invalidCode:
    'That code is incorrect or has expired. Get a new one in Inkleaf › Settings › Official account.',
  saved: 'Saved to Inkleaf.',
  unsupported:
    'I can’t save that. Send me an article, a link, a picture or text.',
};

function getSharedText(fields: MessageFields): SharedText | undefined {
  const messagesByType = new Map([
    ['text', {text: fields.Content}],
    ['link', {text: fields.Url, title: fields.Title}],
    ['image', {text: fields.PicUrl, title: 'Picture'}],
  ]);
  const {text, title} = messagesByType.get(fields.MsgType ?? '') ?? {};
  return text?.trim() ? {text, title, url: findClipUrl(text)} : undefined;
}

async function applyMessage(
  context: ServerContext,
  transaction: DatabaseTransaction,
  openId: string,
  fields: MessageFields,
): Promise<string | null> {
  if (fields.Event === 'unsubscribe') {
    await unlinkFollower(transaction, openId);
  }
  if (fields.MsgType === 'event') {
    return fields.Event === 'subscribe' ? REPLIES.notLinked : null;
  }
  if (fields.Content && isLinkCode(fields.Content)) {
    return (await linkFollower(context, transaction, openId, fields.Content))
      ? REPLIES.linked
      : REPLIES.invalidCode;
  }
  const link = await transaction
    .selectFrom('officialAccountLinks')
    .select('userId')
    .where('openId', '=', openId)
    .executeTakeFirst();
  if (!link) {
    return REPLIES.notLinked;
  }
  const sharedText = getSharedText(fields);
  if (!sharedText) {
    return REPLIES.unsupported;
  }
  const {location} = await getLinkStatus(transaction, link.userId);
  await createClip(context, transaction, link.userId, {
    id: createId(),
    source: 'account',
    ...location,
    ...sharedText,
  });
  return REPLIES.saved;
}

/** Applies a message once and returns the reply, if any. A retry waits for the first delivery and gets its reply. */
export function handleMessage(
  context: ServerContext,
  openId: string,
  fields: MessageFields,
): Promise<string | null> {
  const keyHash = computeSha256(
    JSON.stringify([openId, fields.MsgId ?? fields.CreateTime, fields.Event]),
  );
  return context.db.transaction().execute(async transaction => {
    const insertedRow = await transaction
      .insertInto('officialAccountReceipts')
      .values({keyHash, createdAt: getTimestamp(context.clock)})
      .onConflict(conflict => conflict.doNothing())
      .returning('keyHash')
      .executeTakeFirst();
    if (!insertedRow) {
      const receipt = await transaction
        .selectFrom('officialAccountReceipts')
        .select('reply')
        .where('keyHash', '=', keyHash)
        .executeTakeFirstOrThrow();
      return receipt.reply;
    }
    const reply = await applyMessage(context, transaction, openId, fields);
    await transaction
      .updateTable('officialAccountReceipts')
      .set({reply})
      .where('keyHash', '=', keyHash)
      .execute();
    return reply;
  });
}

export async function pruneReceipts({db, clock}: ServerContext): Promise<void> {
  await db
    .deleteFrom('officialAccountReceipts')
    .where('createdAt', '<', getTimestamp(clock, -DAY_MS))
    .execute();
}
