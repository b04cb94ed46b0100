import path from 'node:path';
import {StartupError} from './errors';

export type Environment = Record<string, string | undefined>;

/** Converts the text of a setting, or throws an error that completes "NAME must be …". */
type SettingParser<Value> = (text: string) => Value;

function createIntegerParser(min: number, max: number): SettingParser<number> {
  return text => {
    if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
      throw new Error(`an integer from ${min} to ${max}`);
    }
    return Number(text);
  };
}

function createPatternParser(
  pattern: RegExp,
  description: string,
): SettingParser<string> {
  return text => {
    if (!pattern.test(text)) {
      throw new Error(description);
    }
    return text;
  };
}

function createUrlParser(...schemes: string[]): SettingParser<string> {
  return text => {
    const prefixes = schemes.map(scheme => `${scheme}://`);
    if (
      !URL.canParse(text) ||
      !prefixes.some(prefix => text.startsWith(prefix))
    ) {
      throw new Error(`a URL that starts with ${prefixes.join(' or ')}`);
    }
    return text.replace(/\/+$/, '');
  };
}

function parseList(text: string): string[] {
  return text
    .split(',')
    .map(item => item.trim().toLowerCase())
    .filter(Boolean);
}

const parsePort = createIntegerParser(0, 65_535);
const parseHttpUrl = createUrlParser('http', 'https');
const parseDomain = createPatternParser(
  /^[a-z\d-]+(\.[a-z\d-]+)*$/,
  'a lower-case domain name',
);
const parseDatabaseUrl = createPatternParser(
  /^postgres(ql)?:\/\//,
  'a URL that starts with postgres://',
);
const parseLogLevel = createPatternParser(
  /^(debug|info|warn|error|silent)$/,
  'debug, info, warn, error or silent',
);
const parseAesKeys = createPatternParser(
  /^[a-z\d+/]{43}(,[a-z\d+/]{43})?$/i,
  'a 43-character EncodingAESKey, or the current and the previous one separated by a comma',
);

/** Validates the settings of .env.example, and reports every invalid one in a single error. */
export function loadConfig(environment: Environment) {
  const problems: string[] = [];

  function readSetting<Value>(
    name: string,
    parseText: SettingParser<Value>,
  ): Value | undefined {
    const text = environment[name]?.trim();
    try {
      return text ? parseText(text) : undefined;
    } catch (error) {
      problems.push(`${name} must be ${(error as Error).message}`);
      return undefined;
    }
  }

  function readRequiredSetting(
    name: string,
    parseText: SettingParser<string>,
  ): string {
    if (!environment[name]?.trim()) {
      problems.push(`${name} must be set`);
    }
    return readSetting(name, parseText) ?? '';
  }

  const port = readSetting('PORT', parsePort) ?? 3000;
  const publicUrl =
    readSetting('PUBLIC_URL', parseHttpUrl) ?? `http://localhost:${port}`;
  const publicHostname = new URL(publicUrl).hostname;
  const appleKeyFile = readSetting('APPLE_KEY_FILE', path.resolve);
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
    smtpUrl:
      readSetting('SMTP_URL', createUrlParser('smtp', 'smtps')) ??
      'smtp://localhost:25',
    mailFrom:
      readSetting('MAIL_FROM', String) ??
      `Inkleaf <no-reply@${publicHostname}>`,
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
    storeBundleId: readSetting('STORE_BUNDLE_ID', String) ?? 'app.inkleaf',
    appStore: appleKeyFile
      ? {
          keyFile: appleKeyFile,
          keyId: readRequiredSetting('APPLE_KEY_ID', String),
          issuerId: readRequiredSetting('APPLE_ISSUER_ID', String),
          appId: Number(
            readRequiredSetting(
              'APPLE_APP_ID',
              createPatternParser(/^\d+$/, 'a number'),
            ),
          ),
          rootCertificateFile: readRequiredSetting(
            'APPLE_ROOT_CERTIFICATE_FILE',
            path.resolve,
          ),
          isSandbox:
            readSetting(
              'APPLE_ENVIRONMENT',
              createPatternParser(
                /^(production|sandbox)$/,
                'production or sandbox',
              ),
            ) === 'sandbox',
        }
      : undefined,
    googlePlayKeyFile: readSetting('GOOGLE_PLAY_KEY_FILE', path.resolve),
    jobConcurrency:
      readSetting('JOB_CONCURRENCY', createIntegerParser(0, 100)) ?? 4,
    metricsToken: readSetting(
      'METRICS_TOKEN',
      createPatternParser(/^\S{16,}$/, 'at least 16 characters without spaces'),
    ),
    logLevel: readSetting('LOG_LEVEL', parseLogLevel) ?? 'info',
  };
  if (problems.length > 0) {
    throw new StartupError(
      ['Invalid settings (see .env.example):', ...problems].join('\n  '),
    );
  }
  return config;
}

export type Config = ReturnType<typeof loadConfig>;
