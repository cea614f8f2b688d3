import type { EventDetails } from './rows';

/** A first line of title length, or else as many of its words as fit, or else its first characters. */
const TITLE = /^.{1,50}(?=\s|$)|^.{1,50}/u;

/** A short message is the title. Any other starts the title and goes whole into the details. */
export function startingWords(message: string): Pick<EventDetails, 'title' | 'description'> {
  const [title = ''] = TITLE.exec(message) ?? [];
  return { title, description: title === message ? '' : message };
}
