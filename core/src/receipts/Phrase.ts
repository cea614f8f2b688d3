/** A run of text as it was recognised, placed on the photo once that is turned upright. */
export interface Phrase {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Its middle. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** How far it sinks for each step to the right, as on curled paper. */
  slope: number;
}
