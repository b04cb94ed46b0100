/** Converts the text of a setting, or throws an error that completes "NAME must be …". */
export type SettingParser<Value> = (text: string) => Value;

export function createIntegerParser(
  min: number,
  max: number,
): SettingParser<number> {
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

export function parseList(text: string): string[] {
  return text
    .split(',')
    .map(item => item.trim().toLowerCase())
    .filter(Boolean);
}

export const parsePort = createIntegerParser(0, 65_535);
export const parseHttpUrl = createUrlParser('http', 'https');
export const parseSmtpUrl = createUrlParser('smtp', 'smtps');
export const parseDomain = createPatternParser(
  /^[a-z\d-]+(\.[a-z\d-]+)*$/,
  'a lower-case domain name',
);
export const parseDatabaseUrl = createPatternParser(
  /^postgres(ql)?:\/\//,
  'a URL that starts with postgres://',
);
export const parseLogLevel = createPatternParser(
  /^(debug|info|warn|error|silent)$/,
  'debug, info, warn, error or silent',
);
export const parseAesKeys = createPatternParser(
  /^[a-z\d+/]{43}(,[a-z\d+/]{43})?$/i,
  'a 43-character EncodingAESKey, or the current and the previous one separated by a comma',
);

export const parseDigits = createPatternParser(/^\d+$/, 'a number');
export const parseAppleEnvironment = createPatternParser(
  /^(production|sandbox)$/,
  'production or sandbox',
);
export const parseToken = createPatternParser(
  /^\S{16,}$/,
  'at least 16 characters without spaces',
);
