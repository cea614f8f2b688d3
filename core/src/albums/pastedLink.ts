import { z } from 'zod';
import { WebAddress } from '../text';

const BARE_ADDRESS = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u;

function addressIn(pasted: string): string {
  const text = pasted.replaceAll(/\p{Cf}/gu, '').trim();
  if (WebAddress.safeParse(text).success) return text;
  if (BARE_ADDRESS.test(text)) return `https://${text}`;
  return /https?:\/\/[^\s<>"]*[^\s<>".,!)]/i.exec(text)?.[0] ?? text;
}

/** A link as people paste it: without `https://`, or inside the sentence that a share sheet wrote. */
export const PastedLink = z.string().transform(addressIn).pipe(WebAddress);
