import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The address that rate limits count. An IPv6 subscriber controls a whole /64 network. */
export function getClientAddress(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  if (address instanceof ipaddr.IPv4) {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
