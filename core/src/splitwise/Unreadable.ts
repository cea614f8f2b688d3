/** Its message is for the person who chose the file. */
export class Unreadable extends Error {
  constructor(cause: string, row?: number) {
    super(row ? `Row ${row}: ${cause}` : cause);
  }
}

export const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;
