import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a signed-out caller is counted by: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function callerNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
