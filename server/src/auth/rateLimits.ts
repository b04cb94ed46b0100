import ipaddr from 'ipaddr.js';
import {HOUR_MS, MINUTE_MS} from '../core/clock';
import type {Config} from '../core/config';
import type {RateLimit} from '../core/rateLimiter';

const WINDOW_MS = 15 * MINUTE_MS;

/** One subscriber holds a whole IPv6 /64, so it counts as one address. */
function getNetworkKey(ipAddress: string): string {
  const address = ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress)
    : ipAddress;
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : String(address);
}

function getAddressLimit(
  config: Config,
  action: string,
  ipAddress: string,
): RateLimit {
  return {
    key: `${action}:address:${getNetworkKey(ipAddress)}`,
    maxAttempts: config.rateLimitPerAddress,
    windowMs: WINDOW_MS,
  };
}

/** A single address exceeds its own limit first, so it cannot lock the owner out. */
export function getPasswordLimits(
  config: Config,
  email: string,
  ipAddress: string,
): RateLimit[] {
  return [
    getAddressLimit(config, 'password', ipAddress),
    {
      key: `password:pair:${getNetworkKey(ipAddress)}:${email}`,
      maxAttempts: 10,
      windowMs: WINDOW_MS,
    },
    {key: `password:account:${email}`, maxAttempts: 50, windowMs: WINDOW_MS},
  ];
}

export function getCodeRequestLimits(
  config: Config,
  email: string,
  ipAddress: string,
): RateLimit[] {
  return [
    getAddressLimit(config, 'codeRequest', ipAddress),
    {key: `codeRequest:account:${email}`, maxAttempts: 8, windowMs: WINDOW_MS},
  ];
}

export function getCodeEntryLimits(
  config: Config,
  scope: string,
  ipAddress: string,
): RateLimit[] {
  return [
    getAddressLimit(config, 'codeEntry', ipAddress),
    {key: `codeEntry:scope:${scope}`, maxAttempts: 15, windowMs: HOUR_MS},
  ];
}
