import type { PersonId } from '@friends/core/ids';
import type { Kind } from '@friends/core/sync/row';

/** How the person who downloads stands to a row. */
export interface Standing {
  isMe: (personId: PersonId | undefined) => boolean;
  isOwnHome: boolean;
  /** False in a group that they have left. */
  stillReads: boolean;
  ownsParent: boolean;
}

export interface Authorship {
  kind: Kind;
  fileName: string;
  /** The part of a row's data that is the person's, if any. */
  partOf(data: object, standing: Standing): object | false;
}

export function rule<Data extends object>(
  kind: Kind<Data>,
  fileName: string,
  partOf: (data: NoInfer<Data>, standing: Standing) => object | false,
): Authorship {
  return { kind, fileName, partOf };
}

export const inOwnHome = (data: object, { isOwnHome }: Standing): object | false => isOwnHome && data;

export const by =
  <Field extends string>(author: Field) =>
  (data: Partial<Record<Field, PersonId>>, { isMe }: Standing): object | false =>
    isMe(data[author]) && data;

/** For what others can edit too, so that a former member learns of no later change. */
export const startedBy =
  <Field extends string>(author: Field) =>
  (data: Partial<Record<Field, PersonId>>, standing: Standing): object | false =>
    standing.stillReads && by(author)(data, standing);
