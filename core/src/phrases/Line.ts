/** Nothing is read out of a longer line. */
const MAX_LENGTH = 500;

/** Stands in for each character of a phrase that was found, so that the others keep their places. */
const GAP = '\ufffc';

/** A pattern for what may follow a phrase that could also be part of a name, as "Sunday" is in "Sunday roast". */
export const AT_AN_END = String.raw`(?=\s*(?:$|[${GAP},.;:!?)@#+–—]|- |(?:and|at|before|by|for|from|if|in|on|please|so|starting|to|until|with)\b|\d\d?(?::\d\d| ?[ap]m)))`;

/** Words of a line that were understood, and so left out of its rest. */
export interface Phrase {
  type: string;
  text: string;
}

/** A typed line, out of which phrases are taken one after another. */
export class Line {
  readonly phrases: Phrase[] = [];
  unread: string;
  private kept: string;

  /** `rejected` are the texts of phrases that the person wants left as plain words. */
  constructor(
    typed: string,
    private readonly rejected: readonly string[] = [],
  ) {
    this.unread = this.kept = typed.replaceAll(/\s+/g, ' ').trim().normalize();
    if (typed.length > MAX_LENGTH) this.unread = '';
  }

  /** False if it was rejected. Either way no later reader sees it. */
  take(type: string, from: number, to: number): boolean {
    const text = this.unread.slice(from, to);
    const without = (line: string): string => line.slice(0, from) + GAP.repeat(to - from) + line.slice(to);
    this.unread = without(this.unread);
    if (this.rejected.includes(text)) return false;
    this.kept = without(this.kept);
    this.phrases.push({ type, text });
    return true;
  }

  takeMatch(type: string, pattern: RegExp): RegExpExecArray | undefined {
    const match = pattern.exec(this.unread);
    return match && this.take(type, match.index, match.index + match[0].length) ? match : undefined;
  }

  /** Without the phrases that were taken, and the punctuation that set them off. */
  rest(): string {
    return this.kept
      .replaceAll(/\([\ufffc ]+\)/g, GAP)
      .replaceAll(/[\ufffc ,;:–—-]+/g, (run) => (run.includes(GAP) ? GAP : run))
      .replaceAll(/\ufffc(?=[.!?])/g, '')
      .replaceAll(GAP, ' ')
      .trim();
  }
}
