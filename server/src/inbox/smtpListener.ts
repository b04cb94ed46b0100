import {readFile, writeFile} from 'node:fs/promises';
import {uniqBy} from 'es-toolkit';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerOptions,
  type SMTPServerSession,
} from 'smtp-server';
import {withTemporaryFile} from '../attachments/temporaryFiles';
import {MINUTE_MS} from '../core/clock';
import type {Config} from '../core/config';
import type {ServerContext} from '../core/context';
import {StartupError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {getInbox} from './inboxes';
import {MAX_MESSAGE_BYTES, receiveMessage} from './receiveMessage';
import {SmtpRefusal} from './SmtpRefusal';

const MAX_CONNECTION_COUNT = 100;
export const MAX_CONNECTIONS_PER_ADDRESS = 25;
const MAX_RECIPIENT_COUNT = 20;
/** Also covers the time that a client waits for the reply to its message. */
const SOCKET_TIMEOUT_MS = 5 * MINUTE_MS;
const CLOSE_TIMEOUT_MS = 10_000;

/** Without a certificate STARTTLS is off, since the library would use one whose key is public. */
async function loadTlsOptions({inboxTls}: Config): Promise<SMTPServerOptions> {
  if (!inboxTls) {
    return {disabledCommands: ['AUTH', 'STARTTLS']};
  }
  const [cert, key] = await Promise.all([
    readFile(inboxTls.certificateFile),
    readFile(inboxTls.keyFile),
  ]).catch((error: Error) => {
    throw new StartupError(
      `${error.message}\nCheck INBOX_TLS_CERTIFICATE_FILE and INBOX_TLS_KEY_FILE.`,
    );
  });
  return {disabledCommands: ['AUTH'], cert, key, minVersion: 'TLSv1.2'};
}

function createConnectionLimits(): SMTPServerOptions {
  const addressesBySessionId = new Map<string, string>();
  return {
    maxClients: MAX_CONNECTION_COUNT,
    onConnect({id, remoteAddress}, callback) {
      addressesBySessionId.set(id, remoteAddress);
      const connectionCount = [...addressesBySessionId.values()].filter(
        address => address === remoteAddress,
      ).length;
      callback(
        connectionCount > MAX_CONNECTIONS_PER_ADDRESS
          ? new SmtpRefusal(421, 'Too many connections. Try again later.')
          : null,
      );
    },
    onClose: ({id}) => addressesBySessionId.delete(id),
  };
}

/** Reads `stream` to its end, because SMTP has no reply before then. */
async function* truncateMessage(stream: SMTPServerDataStream) {
  let byteCount = 0;
  for await (const chunk of stream.iterator({destroyOnReturn: false})) {
    byteCount += chunk.length;
    if (byteCount <= MAX_MESSAGE_BYTES) {
      yield chunk;
    }
  }
}

function handleData(
  context: ServerContext,
  stream: SMTPServerDataStream,
  {
    envelope: {mailFrom, rcptTo},
    remoteAddress,
    hostNameAppearsAs,
  }: SMTPServerSession,
): Promise<void> {
  return withTemporaryFile(async filePath => {
    await writeFile(filePath, truncateMessage(stream));
    const inboxes = await Promise.all(
      rcptTo.map(({address}) => getInbox(context, address)),
    );
    await receiveMessage(context, {
      origin: {
        ip: remoteAddress,
        helo: hostNameAppearsAs,
        sender: mailFrom ? mailFrom.address : '',
      },
      inboxes: uniqBy(inboxes, inbox => inbox.id),
      filePath,
      isTruncated: stream.sizeExceeded,
    });
  }).finally(() => stream.resume());
}

async function createSmtpServer(context: ServerContext): Promise<SMTPServer> {
  const {config, logger} = context;

  function sendReply(
    result: Promise<unknown>,
    callback: (error?: Error) => void,
  ): void {
    result.then(
      () => callback(),
      (error: unknown) => {
        if (error instanceof SmtpRefusal) {
          callback(error);
        } else {
          logger.warn({err: error}, 'incoming mail deferred');
          callback(
            new SmtpRefusal(451, 'The message was not saved. Try again later.'),
          );
        }
      },
    );
  }

  return new SMTPServer({
    ...(await loadTlsOptions(config)),
    ...createConnectionLimits(),
    name: config.inboxDomain,
    size: MAX_MESSAGE_BYTES,
    maxRecipients: MAX_RECIPIENT_COUNT,
    socketTimeout: SOCKET_TIMEOUT_MS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      sendReply(getInbox(context, address), callback),
    onData: (stream, session, callback) =>
      sendReply(handleData(context, stream, session), callback),
  });
}

/** Accepts mail for as long as `server` accepts requests. */
export async function registerSmtpListener(
  server: HttpServer,
  context: ServerContext,
): Promise<void> {
  const {config, logger} = context;
  const smtpServer = await createSmtpServer(context);
  smtpServer.on('error', error =>
    smtpServer.server.listening
      ? logger.debug({err: error}, 'SMTP connection failed')
      : logger.error(
          {err: error},
          'inboxes receive no mail: set INBOX_SMTP_HOST and INBOX_SMTP_PORT to a free address',
        ),
  );
  server.addHook('onListen', async () => {
    smtpServer.listen(
      config.inboxSmtpPort,
      config.inboxSmtpHost ?? config.host,
    );
  });
  server.addHook(
    'preClose',
    () => new Promise<void>(resolve => smtpServer.close(resolve)),
  );
}
