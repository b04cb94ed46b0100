import {MAX_DEVICE_NAME_LENGTH} from '@inkleaf/model/accountProtocol';
import {normalizeName, truncateText} from '@inkleaf/model/names';
import Bowser from 'bowser';
import type {FastifyRequest} from 'fastify';
import {getBearerToken} from '../core/http/bearerToken';

/** The device that is signing in. */
export interface Device {
  name: string;
  ipAddress: string;
  /** Empty if the device is signed out. */
  token: string;
}

const MAX_USER_AGENT_LENGTH = 300;

function describeUserAgent(userAgent = ''): string {
  if (!userAgent.startsWith('Mozilla/')) {
    return '';
  }
  const {browser, os} = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return truncateText(
    [browser.name, os.name].filter(Boolean).join(' on '),
    MAX_DEVICE_NAME_LENGTH,
  );
}

export function getDevice(
  request: Pick<FastifyRequest, 'headers' | 'ip'> & {
    body: {deviceName?: string};
  },
): Device {
  return {
    name:
      normalizeName(request.body.deviceName ?? '') ||
      describeUserAgent(request.headers['user-agent']) ||
      'Unknown device',
    ipAddress: request.ip,
    token: getBearerToken(request),
  };
}
