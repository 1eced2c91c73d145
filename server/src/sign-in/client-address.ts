import ipaddr from 'ipaddr.js';

/**
 * Returns the key under which a client's sign-in failures are counted: its IPv4 address, or the
 * /64 network of its IPv6 address, since one subscriber controls that whole network.
 */
export function getAddressKey(clientAddress = ''): string {
  // Some proxies append the client's port: 192.0.2.1:5000 or [2001:db8::1]:5000.
  const host = clientAddress.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(host)) {
    return 'unknown';
  }
  const address = ipaddr.process(host);
  if (address instanceof ipaddr.IPv4) {
    return address.toString();
  }
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
