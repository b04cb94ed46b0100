import {randomBytes} from 'node:crypto';
import {
  CALLBACK_PATH,
  EMPTY_REPLY,
} from '@inkleaf/server/officialAccount/callbackRoutes';
import type {AccountSettings} from '@inkleaf/server/officialAccount/envelope';
import {
  computeSignature,
  decryptMessage,
  encryptMessage,
} from '@inkleaf/server/officialAccount/messageCrypto';
import {
  formatMessageXml,
  parseMessageXml,
} from '@inkleaf/server/officialAccount/messageXml';

const ACCOUNT_ID = 'gh_inkleaf';

function createRandomNumber(): string {
  return randomBytes(8).readBigUInt64BE().toString();
}

/** Calls the official account's callback as the platform would for one follower. Each method returns the reply. */
export class SimulatedFollower {
  constructor(
    private readonly serverUrl: string,
    private readonly settings: AccountSettings,
    private readonly openId = `follower-${createRandomNumber()}`,
  ) {}

  sendEvent(event: 'subscribe' | 'unsubscribe') {
    return this.postFields({MsgType: 'event', Event: event});
  }

  sendText(text: string) {
    return this.sendMessage({MsgType: 'text', Content: text});
  }

  sendArticle(url: string, title: string) {
    return this.sendMessage({MsgType: 'link', Url: url, Title: title});
  }

  sendMessage(fields: Record<string, string>) {
    return this.postFields({MsgId: createRandomNumber(), ...fields});
  }

  private async postFields(
    fields: Record<string, string>,
  ): Promise<string | undefined> {
    const {token, safeMode} = this.settings;
    const key = safeMode && {
      appId: safeMode.appId,
      encodingAesKey: safeMode.encodingAesKeys[0] ?? '',
    };
    const timestamp = String(Math.floor(Date.now() / 1000));
    const nonce = createRandomNumber();
    const query = new URLSearchParams({
      timestamp,
      nonce,
      signature: computeSignature([token, timestamp, nonce]),
    });
    let body = formatMessageXml({
      ToUserName: ACCOUNT_ID,
      FromUserName: this.openId,
      CreateTime: Number(timestamp),
      ...fields,
    });
    if (key) {
      const encryptedText = encryptMessage(key, body);
      query.set('encrypt_type', 'aes');
      query.set(
        'msg_signature',
        computeSignature([token, timestamp, nonce, encryptedText]),
      );
      body = formatMessageXml({ToUserName: ACCOUNT_ID, Encrypt: encryptedText});
    }

    const response = await fetch(`${this.serverUrl}${CALLBACK_PATH}?${query}`, {
      method: 'POST',
      headers: {'content-type': 'text/xml'},
      body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`callback returned ${response.status}: ${text}`);
    }
    if (text === EMPTY_REPLY) {
      return undefined;
    }
    const replyXml = key
      ? decryptMessage(key, parseMessageXml(text).Encrypt ?? '')
      : text;
    return parseMessageXml(replyXml ?? '').Content;
  }
}
