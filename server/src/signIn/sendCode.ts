import { DAY, HOUR } from '@friends/core/time/durations';
import { ApiFailure } from '../http/ApiFailure';
import type { Limit, RateLimits } from '../http/rateLimits';
import type { Settings } from '../settings';
import { randomCode, type Codes, type CodeUse } from './codes';
import type { CodeSender } from './CodeSender';

/** Each code brings new guesses, so someone who asks all day gets only this many hours' worth. */
const FULL_HOURS_PER_DAY = 4;

interface Parts {
  settings: Settings;
  codes: Codes;
  rateLimits: RateLimits;
  codeSender: CodeSender;
}

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode(
  { settings, codes, rateLimits, codeSender }: Parts,
  to: CodeUse,
  network: string,
): Promise<void> {
  const isText = to.channel === 'phone';
  if (!codeSender.canReach(to)) throw new ApiFailure(isText ? 'phone_not_supported' : 'code_not_sent');

  const key = `codes to ${to.address}`;
  const addressLimits: Limit[] = [
    { key, max: settings.codesPerAddressPerHour, period: HOUR },
    { key, max: settings.codesPerAddressPerHour * FULL_HOURS_PER_DAY, period: DAY },
  ];
  await rateLimits.spend([
    { key: `codes from ${network}`, max: settings.codesPerCallerPerHour, period: HOUR },
    ...addressLimits,
    ...(isText && settings.sms ? [{ key: 'texts', max: settings.sms.textsPerDay, period: DAY }] : []),
  ]);

  const code = randomCode();
  try {
    await codeSender.send(to, code, to.purpose);
  } catch (cause) {
    // Retrying during an outage must not lock a person out once it is over.
    await rateLimits.refund(addressLimits);
    throw cause instanceof ApiFailure ? cause : new ApiFailure('code_not_sent', { cause });
  }
  // Saved last, so that a failed send neither cancels the code before it nor grants new guesses.
  await codes.save(to, code);
}
