import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');

/** False for loopback, private, link-local and reserved addresses, and IPv6 forms that embed IPv4. */
export function isPublicAddress(text: string): boolean {
  if (!ipaddr.isValid(text)) {
    return false;
  }
  const address = ipaddr.parse(text);
  return (
    address.range() === 'unicast' &&
    (address instanceof ipaddr.IPv4 || address.match(GLOBAL_IPV6_RANGE))
  );
}
