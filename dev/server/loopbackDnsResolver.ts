import {isIP} from 'node:net';
import type {DnsResolver} from '@inkleaf/server/core/dns';

const LOOPBACK_SPF_RECORD = 'v=spf1 ip4:127.0.0.0/8 ip6:::1 -all';
const LOOPBACK_ADDRESS = /^(127(\.\d+){3}|::1)$/;

function createUnknownNameError(): Error {
  return Object.assign(new Error('loopbackDnsResolver has no such record'), {
    code: 'ENOTFOUND',
  });
}

/** Sends no query. Every domain authorises loopback to send its mail, and only loopback has an address. */
export const loopbackDnsResolver: DnsResolver = {
  async lookupAddresses(hostname) {
    const address = hostname === 'localhost' ? '127.0.0.1' : hostname;
    if (!LOOPBACK_ADDRESS.test(address)) {
      throw createUnknownNameError();
    }
    return [{address, family: isIP(address)}];
  },

  async resolveRecords(name, recordType) {
    if (recordType !== 'TXT' || name.includes('._domainkey.')) {
      throw createUnknownNameError();
    }
    return [[LOOPBACK_SPF_RECORD]];
  },
};
