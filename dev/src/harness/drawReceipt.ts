import escapeHtml from 'escape-html';
import sharp, { type Sharp } from 'sharp';

export const TABLE_COLOUR = '#7A5C44';

const PAPER_WIDTH = 440;
const LINE_HEIGHT = 30;
const MARGIN = 24;

/** A till receipt on a table. In a line, `|` parts what is on the left from what is on the right. */
export function drawReceipt(lines: string[], scale = 1): Sharp {
  const height = (lines.length + 2) * LINE_HEIGHT;
  const texts = lines.map((line, index) => {
    const [left = '', right] = line.split('|');
    const at = (x: number, anchor: string, text: string): string =>
      `<text x="${x}" y="${(index + 1.6) * LINE_HEIGHT}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
    if (right === undefined) return at(PAPER_WIDTH / 2, 'middle', left);
    return at(MARGIN, 'start', left) + at(PAPER_WIDTH - MARGIN, 'end', right);
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAPER_WIDTH + 2 * MARGIN}" height="${height + 2 * MARGIN}">
    <rect width="100%" height="100%" fill="${TABLE_COLOUR}"/>
    <g transform="translate(${MARGIN} ${MARGIN})" font-family="DejaVu Sans Mono, monospace" font-size="20" fill="#333">
      <rect width="${PAPER_WIDTH}" height="${height}" fill="#F4F1EA"/>${texts.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg), { density: 72 * scale });
}
