import Type, {type Static, type TSchema} from 'typebox';
import {Compile} from 'typebox/compile';
import {
  authenticateToken,
  createUnauthorizedError,
  type Session,
} from '../auth/sessions';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {parseJson} from '../core/json';
import {ClientSocket, encodeMessage, type MessageHandler} from './ClientSocket';

const JOIN_TIMEOUT_MS = 30_000;
const MAX_JOIN_LENGTH = 4_096;
const PONG_FRAME = encodeMessage({type: 'pong'});

export type ChannelHandler = (message: unknown) => void | Promise<void>;

export interface JoinRequest<ServerMessage extends object> {
  socket: ClientSocket<ServerMessage>;
  session: Session;
  params: unknown;
  message: unknown;
}

interface SocketRoute<ServerMessage extends object> {
  url: string;
  summary: string;
  /** Resolves to the handler of later messages other than `ping`, if the channel has any. */
  joinChannel(
    request: JoinRequest<ServerMessage>,
  ): Promise<ChannelHandler> | Promise<void>;
}

/** Returns a function that returns a message that matches `schema`, and throws 400 for any other. */
export function createMessageValidator<Schema extends TSchema>(
  schema: Schema,
): (message: unknown) => Static<Schema> {
  const validator = Compile(schema);
  return message => {
    if (validator.Check(message)) {
      return message as Static<Schema>;
    }
    throw new HttpError(
      400,
      'invalid_request',
      'The message does not match the protocol',
    );
  };
}

const validateEnvelope = createMessageValidator(
  Type.Object({type: Type.String(), token: Type.Optional(Type.String())}),
);

/** Authenticates a `join` message, and closes the socket when its session ends. */
async function authenticateSocket(
  context: ServerContext,
  socket: ClientSocket<object>,
  joinText: string,
) {
  const message =
    joinText.length <= MAX_JOIN_LENGTH
      ? validateEnvelope(parseJson(joinText))
      : undefined;
  const authentication = authenticateToken(
    context,
    (message?.type === 'join' && message.token) || '',
  );
  socket.onClose(
    context.bus.subscribe('sessionsRevoked', async ({sessionIds}) => {
      if (socket.isOpen && sessionIds.includes((await authentication).id)) {
        socket.closeWithError(createUnauthorizedError());
      }
    }),
  );
  // Ops and revocations may have been missed. A new connection checks everything again.
  socket.onClose(context.bus.onReconnect(() => socket.requestReconnect()));
  const session = await authentication;
  socket.markAuthenticated();
  return {session, message};
}

/** Registers a WebSocket route whose first message is `{type: 'join', token}`. */
export function registerSocketRoute<ServerMessage extends object>(
  server: HttpServer,
  context: ServerContext,
  {url, summary, joinChannel}: SocketRoute<ServerMessage>,
): void {
  server.get(
    url,
    {websocket: true, config: {isPublic: true}, schema: {summary}},
    (webSocket, {params, raw}) => {
      const socket = new ClientSocket<ServerMessage>(
        webSocket,
        raw.socket,
        context.logger,
      );
      const joinTimer = setTimeout(
        () => socket.requestReconnect(),
        JOIN_TIMEOUT_MS,
      );
      socket.onClose(() => clearTimeout(joinTimer));

      async function handleJoin(joinText: string): Promise<MessageHandler> {
        clearTimeout(joinTimer);
        const handleMessage = await joinChannel({
          socket,
          params,
          ...(await authenticateSocket(context, socket, joinText)),
        });
        return text => {
          const message = validateEnvelope(parseJson(text));
          return message.type === 'ping'
            ? socket.sendFrame(PONG_FRAME)
            : handleMessage?.(message);
        };
      }

      socket.onMessages(handleJoin);
    },
  );
}
