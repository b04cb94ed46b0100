import type {LookupAddress} from 'node:dns';
import dns from 'node:dns/promises';

/** Both methods reject with the code `ENOTFOUND` for an unknown name. */
export interface DnsResolver {
  lookupAddresses(hostname: string): Promise<LookupAddress[]>;
  /** Returns records in the shapes of Node's `dns.resolve`. */
  resolveRecords(name: string, recordType: string): Promise<unknown>;
}

export const systemDnsResolver: DnsResolver = {
  lookupAddresses: hostname => dns.lookup(hostname, {all: true}),
  resolveRecords: (name, recordType) => dns.resolve(name, recordType),
};
