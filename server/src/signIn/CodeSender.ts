import type { CodePurpose } from './codeMessage';
import type { Recipient } from './recipient';

/** Carries a code to a person. */
export interface CodeSender {
  /** Whether the app offers signing in by phone. */
  readonly sendsToPhones: boolean;
  /** Asked first, so that a code that could never be sent uses up no limit. */
  canReach(to: Recipient): boolean;
  /** Resolves once the service has taken the code. Throws an `ApiFailure` if it can say what was wrong. */
  send(to: Recipient, code: string, purpose: CodePurpose): Promise<void>;
}
