import { Readable } from 'node:stream';

const TIME_FIELD = /^(at|since|until)$|(At|Until)$/;

/** Indented, and with times as ISO dates in place of milliseconds. */
export function asJson(value: unknown): string {
  return JSON.stringify(
    value,
    (field, each: unknown) =>
      typeof each === 'number' && TIME_FIELD.test(field) ? new Date(each).toJSON() : each,
    2,
  );
}

/** One JSON list from pages that are not empty. Undefined if there is no page. */
export async function jsonList(pages: AsyncGenerator<object[]>): Promise<Readable | undefined> {
  const withoutBrackets = (page: object[]): string => asJson(page).slice(1, -2);
  async function* text(firstPage: object[]): AsyncGenerator<string> {
    yield `[${withoutBrackets(firstPage)}`;
    for await (const page of pages) yield `,${withoutBrackets(page)}`;
    yield '\n]\n';
  }
  const first = await pages.next();
  return first.done ? undefined : Readable.from(text(first.value), { objectMode: false });
}
