import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a caller is counted by: an IPv4 address, or an IPv6 prefix. A subscriber holds a /64, some a whole /48. */
export function callerNetwork({ ip }: FastifyRequest, ipv6Bits: 48 | 64 = 64): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr
    .process(ip)
    .toByteArray()
    .slice(0, ipv6Bits / 8)
    .join('.');
}
