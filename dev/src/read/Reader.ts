/** Shows what the product's own code makes of one kind of input. */
export interface Reader {
  kind: string;
  /** If the last ends in `…`, it may be given more than once. */
  parameters: string[];
  /** One result per input, and `{ error }` for a refusal. */
  read(args: string[]): AsyncIterable<object>;
}
