import { createECDH } from 'node:crypto';
import { deriveKey } from '../keys';

export interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

/** What this server signs its web pushes with. Every subscription is tied to the public key. */
export function deriveVapidKeys(secret: string): VapidKeys {
  const privateKey = deriveKey(secret, 'web push');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  return { publicKey: curve.getPublicKey('base64url'), privateKey: privateKey.toString('base64url') };
}
