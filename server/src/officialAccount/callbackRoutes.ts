import Type from 'typebox';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {
  assertSignedByPlatform,
  openEnvelope,
  type AccountSettings,
} from './envelope';
import {handleMessage} from './handleMessage';
import {formatMessageXml} from './messageXml';

export const CALLBACK_PATH = '/official-account/callback';
/** Acknowledges a message without a reply. */
export const EMPTY_REPLY = 'success';
const MAX_OPEN_ID_LENGTH = 128;

const SIGNATURE_PARAMETERS = {
  signature: Type.String(),
  timestamp: Type.String(),
  nonce: Type.String(),
};

export function registerCallbackRoutes(
  server: HttpServer,
  context: ServerContext,
  settings: AccountSettings,
): void {
  const {clock} = context;
  server.addContentTypeParser(
    ['text/xml', 'application/xml'],
    {parseAs: 'string'},
    (_request, body, done) => done(null, body),
  );

  server.get(
    CALLBACK_PATH,
    {
      config: {isPublic: true},
      schema: {
        summary: "Answer the messaging platform's URL verification",
        querystring: Type.Object({
          ...SIGNATURE_PARAMETERS,
          echostr: Type.String(),
        }),
      },
    },
    async ({query}) => {
      assertSignedByPlatform(settings, query, clock.now());
      return query.echostr;
    },
  );

  server.post(
    CALLBACK_PATH,
    {
      config: {isPublic: true},
      schema: {
        summary: "Receive a follower's message from the messaging platform",
        querystring: Type.Object({
          ...SIGNATURE_PARAMETERS,
          msg_signature: Type.Optional(Type.String()),
        }),
        consumes: ['text/xml'],
        body: Type.String(),
      },
    },
    async ({query, body}, response) => {
      assertSignedByPlatform(settings, query, clock.now());
      const {fields, encodeReply} = openEnvelope(settings, query, body);
      const {FromUserName: openId, ToUserName: accountId = ''} = fields;
      if (!openId || openId.length > MAX_OPEN_ID_LENGTH) {
        throw new HttpError(
          400,
          'invalid_request',
          'FromUserName is missing or too long',
        );
      }
      const reply = await handleMessage(context, openId, fields);
      if (reply === null) {
        return EMPTY_REPLY;
      }
      response.type('text/xml; charset=utf-8');
      return encodeReply(
        formatMessageXml({
          ToUserName: openId,
          FromUserName: accountId,
          CreateTime: Math.floor(clock.now().getTime() / 1000),
          MsgType: 'text',
          Content: reply,
        }),
      );
    },
  );
}
