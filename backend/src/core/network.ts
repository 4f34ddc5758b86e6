import ipaddr from 'ipaddr.js';

/** What counts as one address. A subscriber can use any IPv6 address in their /64. */
export function networkOf(address: string = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  if (ip instanceof ipaddr.IPv4) return ip.toString();
  return `${new ipaddr.IPv6([...ip.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
