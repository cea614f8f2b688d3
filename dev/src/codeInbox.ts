import type { CodePurpose } from '@friends/server/signIn/codeMessage';
import type { CodeSender } from '@friends/server/signIn/CodeSender';

export interface SentCode {
  to: string;
  code: string;
  purpose: CodePurpose;
}

export interface CodeInbox extends CodeSender {
  /** Newest first. */
  readonly codes: SentCode[];
}

/** Stands in for mail and SMS: it keeps each code instead of sending it. */
export function createCodeInbox(onCode?: (sent: SentCode) => void): CodeInbox {
  const codes: SentCode[] = [];
  return {
    codes,
    sendsToPhones: true,
    canReach: () => true,
    send({ address }, code, purpose) {
      const sent = { to: address, code, purpose };
      codes.unshift(sent);
      onCode?.(sent);
      return Promise.resolve();
    },
  };
}
