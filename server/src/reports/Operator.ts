import { createMailTransport } from '../mailTransport';
import type { Settings } from '../settings';

/** Whoever runs the server. */
export interface Operator {
  tell(message: { subject: string; text: string }): Promise<void>;
}

export function operatorByMail({ mail }: Settings): Operator {
  const transport = mail && createMailTransport(mail);
  return {
    async tell(message) {
      await transport?.sendMail({ to: mail?.operator, ...message });
    },
  };
}
