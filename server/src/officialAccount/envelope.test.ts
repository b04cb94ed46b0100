import {expect, it} from 'vitest';
import {assertSignedByPlatform, openEnvelope} from './envelope';
import {
  computeSignature,
  decryptMessage,
  encryptMessage,
} from './messageCrypto';
import {formatMessageXml, parseMessageXml} from './messageXml';

// The npm package wechat-crypto decrypts this vector and accepts its signature.
const KEY = {
  appId: 'wx0000000000000001',
  encodingAesKey: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8',
};
const XML =
  '<xml><ToUserName>gh_test</ToUserName><FromUserName>openid_1</FromUserName><CreateTime>1800000000</CreateTime><MsgType>text</MsgType><Content>季度笔记 2027 plan and budget</Content><MsgId>9007199254740993</MsgId></xml>';
const ENCRYPTED_TEXT =
  '4j/AuRx71kQlxVlzbpsMWFkqrGPe3rzKsxn6Vbod9OMrX4/fXMLaj2faoh/T/OHYcnyP/3lzV1HeoSXRTye/F59dKOfsM+gsvn8IfBox61KGkBnFXMUS+8UwNIp1NIVr+mff4f4mnLM299GWgHrx5mATieLevZgAwB2SNV+9/JtYMuh3uzBRZe46aIWksI6uGJrO/1a3QKw0ckjud6ue5a2Ct0ERuvq+vOiRGKIX5QlJGUqN1cJVKSpqzjxCOehzr4K8o7Ezamc0X1aD4dbW3AOeiCTp9EDL7gmDv40XbNqPbOY+c4qFwXwNAESI7Yblq6Lv4/uiA08xcN+CTyGuVW36COxvuUDBa4kxz9Qrx3+ocd7TwvFegSWTefLyM4Vy';
const QUERY = {
  timestamp: '1800000000',
  nonce: '987654321',
  signature: 'e3a2cce6ace2ad706bea63a62f6f748ff633f029',
  msg_signature: '6b4b0dc85bf9c2ad20c931d7cc24006d413b217b',
};
const BODY = formatMessageXml({Encrypt: ENCRYPTED_TEXT});
const SETTINGS = {
  token: 'testtoken',
  safeMode: {
    appId: KEY.appId,
    encodingAesKeys: ['B'.repeat(43), KEY.encodingAesKey],
  },
};

it("computes the platform's published signature", () => {
  expect(computeSignature(['AAAAA', '1714037059', '486452656'])).toBe(
    '899cf89e464efb63f54ddac96b0a0a235f53aa78',
  );
});

it('accepts a signature only while its timestamp is current', () => {
  expect(() =>
    assertSignedByPlatform(SETTINGS, QUERY, new Date(1_800_000_060_000)),
  ).not.toThrow();
  expect(() =>
    assertSignedByPlatform(SETTINGS, QUERY, new Date(1_800_003_600_000)),
  ).toThrow();
});

it('encrypts with 32-byte padding', () => {
  expect(encryptMessage(KEY, XML, Buffer.from('0123456789abcdef'))).toBe(
    ENCRYPTED_TEXT,
  );
});

it('decrypts with the previous key, and replies with that key', () => {
  const {fields, encodeReply} = openEnvelope(SETTINGS, QUERY, BODY);
  expect(fields).toMatchObject({
    Content: '季度笔记 2027 plan and budget',
    MsgId: '9007199254740993',
  });
  const reply = parseMessageXml(encodeReply('<xml/>'));
  expect(decryptMessage(KEY, reply.Encrypt)).toBe('<xml/>');
  expect(reply.MsgSignature).toBe(
    computeSignature([
      SETTINGS.token,
      reply.TimeStamp,
      reply.Nonce,
      reply.Encrypt,
    ]),
  );
});

it('refuses plaintext, altered ciphertext and another app id in safe mode', () => {
  expect(() => openEnvelope(SETTINGS, QUERY, XML)).toThrow('msg_signature');
  expect(() =>
    openEnvelope(SETTINGS, QUERY, BODY.replace('4j/', '5j/')),
  ).toThrow('msg_signature');
  const safeMode = {...SETTINGS.safeMode, appId: 'wx0000000000000002'};
  expect(() => openEnvelope({...SETTINGS, safeMode}, QUERY, BODY)).toThrow(
    'app id',
  );
});

it('keeps markup in a field as text, and refuses a body that is not a message', () => {
  const fields = {Content: 'a]]><b>&amp;'};
  expect(parseMessageXml(formatMessageXml(fields))).toEqual(fields);
  expect(() => parseMessageXml('<xml><![CDATA[')).toThrow('not an XML message');
});
