/** Shows what the product's own code makes of one kind of input. */
export interface Reader {
  kind: string;
  parameters: string[];
  /** One result per input, and `{ error }` for a refusal. */
  read(args: string[]): AsyncIterable<object>;
}
