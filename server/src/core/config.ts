import path from 'node:path';
import {StartupError} from './errors';
import {
  createIntegerParser,
  parseAesKeys,
  parseAppleEnvironment,
  parseDatabaseUrl,
  parseDigits,
  parseDomain,
  parseHttpUrl,
  parseList,
  parseLogLevel,
  parsePort,
  parseSmtpUrl,
  parseToken,
  type SettingParser,
} from './settingParsers';

export type Environment = Record<string, string | undefined>;

/** Collects the invalid settings in `problems` instead of throwing at the first. */
function createSettingsReader(environment: Environment) {
  const errorMessages: string[] = [];

  function readSetting<Value>(
    name: string,
    parseText: SettingParser<Value>,
  ): Value | undefined {
    const text = environment[name]?.trim();
    try {
      return text ? parseText(text) : undefined;
    } catch (error) {
      errorMessages.push(`${name} must be ${(error as Error).message}`);
      return undefined;
    }
  }

  function readRequiredSetting(
    name: string,
    parseText: SettingParser<string>,
  ): string {
    if (!environment[name]?.trim()) {
      errorMessages.push(`${name} must be set`);
    }
    return readSetting(name, parseText) ?? '';
  }

  return {readSetting, readRequiredSetting, errorMessages};
}

type SettingsReader = ReturnType<typeof createSettingsReader>;

function readCaptureSettings(
  {readSetting, readRequiredSetting}: SettingsReader,
  publicHostname: string,
) {
  return {
    inboxSmtpHost: readSetting('INBOX_SMTP_HOST', String),
    inboxSmtpPort: readSetting('INBOX_SMTP_PORT', parsePort) ?? 2525,
    inboxDomain: readSetting('INBOX_DOMAIN', parseDomain) ?? publicHostname,
    inboxTls: readSetting('INBOX_TLS_CERTIFICATE_FILE', certificateFile => ({
      certificateFile,
      keyFile: readRequiredSetting('INBOX_TLS_KEY_FILE', String),
    })),
    officialAccount: readSetting('OFFICIAL_ACCOUNT_TOKEN', token => ({
      token,
      name: readRequiredSetting('OFFICIAL_ACCOUNT_NAME', String),
      safeMode: readSetting('OFFICIAL_ACCOUNT_AES_KEYS', keys => ({
        encodingAesKeys: parseAesKeys(keys).split(','),
        appId: readRequiredSetting('OFFICIAL_ACCOUNT_APP_ID', String),
      })),
    })),
    clipAllowedHosts: readSetting('CLIP_ALLOWED_HOSTS', parseList) ?? [],
  };
}

function readStoreSettings({readSetting, readRequiredSetting}: SettingsReader) {
  return {
    storeBundleId: readSetting('STORE_BUNDLE_ID', String) ?? 'app.inkleaf',
    appStore: readSetting('APPLE_KEY_FILE', keyFile => ({
      keyFile: path.resolve(keyFile),
      keyId: readRequiredSetting('APPLE_KEY_ID', String),
      issuerId: readRequiredSetting('APPLE_ISSUER_ID', String),
      appId: Number(readRequiredSetting('APPLE_APP_ID', parseDigits)),
      rootCertificateFile: readRequiredSetting(
        'APPLE_ROOT_CERTIFICATE_FILE',
        path.resolve,
      ),
      isSandbox:
        readSetting('APPLE_ENVIRONMENT', parseAppleEnvironment) === 'sandbox',
    })),
    googlePlayKeyFile: readSetting('GOOGLE_PLAY_KEY_FILE', path.resolve),
  };
}

/** Validates the settings of .env.example, and reports every invalid one in a single error. */
export function loadConfig(environment: Environment) {
  const reader = createSettingsReader(environment);
  const {readSetting, readRequiredSetting, errorMessages} = reader;
  const port = readSetting('PORT', parsePort) ?? 3000;
  const publicUrl =
    readSetting('PUBLIC_URL', parseHttpUrl) ?? `http://localhost:${port}`;
  const publicHostname = new URL(publicUrl).hostname;

  const config = {
    databaseUrl: readRequiredSetting('DATABASE_URL', parseDatabaseUrl),
    databasePoolSize:
      readSetting('DATABASE_POOL_SIZE', createIntegerParser(5, 1000)) ?? 20,
    host: readSetting('HOST', String) ?? '127.0.0.1',
    port,
    publicUrl,
    trustedProxies: readSetting('TRUSTED_PROXIES', parseList) ?? [],
    rateLimitPerAddress:
      readSetting('RATE_LIMIT_PER_ADDRESS', createIntegerParser(1, 1e9)) ?? 500,
    webDirectory: readSetting('WEB_DIRECTORY', path.resolve),
    storageDirectory:
      readSetting('STORAGE_DIRECTORY', path.resolve) ??
      path.resolve('.data/storage'),
    s3Bucket: readSetting('S3_BUCKET', String),
    s3Endpoint: readSetting('S3_ENDPOINT', parseHttpUrl),
    s3Region: readSetting('S3_REGION', String) ?? 'us-east-1',
    smtpUrl: readSetting('SMTP_URL', parseSmtpUrl) ?? 'smtp://localhost:25',
    mailFrom:
      readSetting('MAIL_FROM', String) ??
      `Inkleaf <no-reply@${publicHostname}>`,
    ...readCaptureSettings(reader, publicHostname),
    ...readStoreSettings(reader),
    jobConcurrency:
      readSetting('JOB_CONCURRENCY', createIntegerParser(0, 100)) ?? 4,
    metricsToken: readSetting('METRICS_TOKEN', parseToken),
    logLevel: readSetting('LOG_LEVEL', parseLogLevel) ?? 'info',
  };
  if (errorMessages.length > 0) {
    throw new StartupError(
      ['Invalid settings (see .env.example):', ...errorMessages].join('\n  '),
    );
  }
  return config;
}

export type Config = ReturnType<typeof loadConfig>;
