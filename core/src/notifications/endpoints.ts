import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { Envelope, type Outcome } from '../sync/wire';
import { ACT_PATH, PUSH_TARGET_PATH } from './alert';

const ExpoTarget = z.object({
  service: z.literal('expo'),
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
  platform: z.enum(['ios', 'android']),
});
export type ExpoTarget = z.infer<typeof ExpoTarget>;

/** A browser's `PushSubscription`. */
const WebTarget = z.object({
  service: z.literal('web'),
  endpoint: z.url().regex(/^https:\/\/[!-~]{1,2000}$/),
  keys: z.object({ p256dh: z.string().regex(/^[\w-]{87}=?$/), auth: z.string().regex(/^[\w-]{22}(==)?$/) }),
});
export type WebTarget = z.infer<typeof WebTarget>;

/** Where one device's alerts go. */
export const PushTarget = z.discriminatedUnion('service', [ExpoTarget, WebTarget]);
export type PushTarget = z.infer<typeof PushTarget>;

/** For the calling device. Null stops its alerts. */
export const pushTargetEndpoint = defineEndpoint(
  PUSH_TARGET_PATH,
  z.object({ target: PushTarget.nullable() }),
).answers<null>();

/** The key that a browser subscribes with. */
export const webPushKeyEndpoint = defineEndpoint('/api/alerts/key', z.object({})).answers<{ key: string }>();

/** Runs the command of an alert's button once, and says each time how it went. */
export const actEndpoint = defineEndpoint(ACT_PATH, Envelope).answers<Outcome>();
