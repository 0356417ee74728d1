import ipaddr from 'ipaddr.js';

// Some proxies forward "203.0.113.5:4711" or "[2001:db8::1]:4711".
const ADDRESS_WITH_PORT_PATTERN = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/;

/**
 * Returns the subject of per-address rate limits: the client's IPv4 address, or its IPv6 /64 prefix, because one
 * subscriber has a whole /64. All unparsable addresses share one subject.
 */
export function getClientAddress({ ip = '' }) {
  const host = ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(host)) {
    return 'unknown';
  }
  const address = ipaddr.process(host);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
