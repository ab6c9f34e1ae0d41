import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';

const withoutPort = (hop: string) =>
  isIP(hop) ? hop : hop.replace(/:[^:\]]*$/, '').replace(/^\[|\]$/g, '');

/**
 * Some proxies write `203.0.113.7:51234` or `[2001:db8::7]:51234`. Fastify would
 * take each port for a new client, and would not know a trusted proxy by it.
 */
export async function dropForwardedPorts({ raw: { headers } }: FastifyRequest) {
  const hops = headers['x-forwarded-for'];
  if (typeof hops !== 'string') return;
  headers['x-forwarded-for'] = hops.replace(/[^\s,]+/g, withoutPort);
}

/** Who a request counts against. One subscriber holds a whole IPv6 /64. */
export function clientAddress({ ip }: FastifyRequest) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
