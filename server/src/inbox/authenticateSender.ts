import {createReadStream} from 'node:fs';
import {domainToASCII} from 'node:url';
import {normalizeEmail} from '@inkleaf/model/names';
import type {DNSResolver} from 'mailauth';
import {getDomain} from 'tldts';
import type {ServerContext} from '../core/context';
import {SmtpRefusal} from './SmtpRefusal';

/** What the SMTP dialogue says about the origin of a message. */
export interface SmtpOrigin {
  ip: string;
  helo: string;
  /** The address of MAIL FROM; empty for a bounce. */
  sender: string;
}

interface SenderVerdict {
  fromAddress: string;
  /** Absent if the message is proven to come from `fromAddress`. */
  refusal?: SmtpRefusal;
}

const SPF_TIMEOUT_MS = 20_000;

/** Relaxed alignment, as in DMARC, compares these. */
function getOrganizationalDomain(addressOrDomain: string): string {
  const domain = domainToASCII(
    addressOrDomain.slice(addressOrDomain.lastIndexOf('@') + 1),
  );
  return getDomain(domain, {allowPrivateDomains: true}) ?? domain;
}

function getRefusal(
  alignedResults: readonly string[],
): SmtpRefusal | undefined {
  if (alignedResults.includes('pass')) {
    return undefined;
  }
  return alignedResults.includes('temperror')
    ? new SmtpRefusal(
        451,
        "The sender's DNS records are unavailable. Try again later.",
      )
    : new SmtpRefusal(
        550,
        'The sender could not be verified: neither SPF nor DKIM passed for its domain.',
      );
}

/** Requires one From address, with an SPF or DKIM pass for its domain. */
export async function authenticateSender(
  {config, dnsResolver}: ServerContext,
  filePath: string,
  origin: SmtpOrigin,
): Promise<SenderVerdict> {
  // Imported on first use: a process that receives no mail saves its memory.
  const {dkimVerify, spf} = await import('mailauth');
  const resolveRecords = ((name, recordType) =>
    dnsResolver.resolveRecords(name, recordType)) as DNSResolver;
  const [dkim, spfResult] = await Promise.all([
    dkimVerify(createReadStream(filePath), {resolver: resolveRecords}),
    spf({
      ...origin,
      resolver: resolveRecords,
      mta: config.inboxDomain,
      maxElapsedTime: SPF_TIMEOUT_MS,
    }),
  ]);
  const fromAddress = normalizeEmail(dkim.headerFrom[0] ?? origin.sender);
  if (
    dkim.fromFields !== 1 ||
    dkim.headerFrom.length !== 1 ||
    dkim.fromSyntax === 'invalid'
  ) {
    return {
      fromAddress,
      refusal: new SmtpRefusal(
        550,
        'The message must have exactly one From address.',
      ),
    };
  }
  // An undersized signature leaves the end of the body unsigned.
  const statuses = dkim.results
    .map(result => result.status)
    .filter(status => status.aligned && !status.underSized);
  const alignedResults: string[] = statuses.map(status => status.result);
  if (
    getOrganizationalDomain(spfResult.domain) ===
    getOrganizationalDomain(fromAddress)
  ) {
    alignedResults.push(spfResult.status.result);
  }
  return {fromAddress, refusal: getRefusal(alignedResults)};
}
