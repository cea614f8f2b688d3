import type { CookieSerializeOptions } from '@fastify/cookie';
import { DAY, SECOND } from '@friends/core/time/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';

const NAME = 'friends_device';
/** The longest that browsers keep a cookie. */
const LIFETIME = 400 * DAY;

export function setDeviceCookie(reply: FastifyReply, token: string, name = NAME): void {
  reply.setCookie(name, token, { ...cookieOptions(reply.request), maxAge: LIFETIME / SECOND });
}

export function clearDeviceCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, cookieOptions(reply.request));
}

/** SameSite still lets another port or a sibling subdomain send the cookie, so the origin is checked too. */
export function readDeviceCookie(request: FastifyRequest, name = NAME): string | undefined {
  return isFromOwnOrigin(request) ? request.cookies[name] : undefined;
}

function isFromOwnOrigin({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site === 'same-origin' || site === 'none';
  // Browsers leave that header out over plain HTTP, and some on WebSocket upgrades.
  return headers.origin === undefined || URL.parse(headers.origin)?.host === host;
}

function cookieOptions({ protocol, headers }: FastifyRequest): CookieSerializeOptions {
  // The origin tells of HTTPS even when it ends at a proxy that is not listed as trusted.
  const secure = protocol === 'https' || headers.origin?.startsWith('https:');
  return { httpOnly: true, sameSite: 'strict', path: '/', secure };
}
