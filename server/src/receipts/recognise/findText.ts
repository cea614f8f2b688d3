import type { DetectionService, Image } from 'paddleocr';
import type { Region } from 'sharp';
import { pictureOf, pixelsOf } from './pixels';
import { axisOf, heightOf, lengthwise, type Quad } from './quads';

const GLANCE_PIXELS = 600_000;
const CLOSE_LOOK_PIXELS = 2_000_000;
/** Lines that are lower than this, in the pixels that the model sees, run into each other. */
const MIN_LINE_HEIGHT = 17;
const GOOD_LINE_HEIGHT = 26;
/** The model takes sides that are a multiple of this. */
const STEP = 32;
const MAX_SIDE = 250 * STEP;
/** In degrees. Steeper lines are found in pieces. */
const MAX_TILT = 12;
/** A strip this many times as long as wide can only lie sideways, and would be vast if turned less. */
const STRIP_SHAPE = 4;

/** Where the text is, on a photo that is turned if the text was far from level. */
export async function findText(
  detection: DetectionService,
  photo: Image,
): Promise<{ image: Image; quads: Quad[] }> {
  let image = photo;
  let quads = await glance(detection, image);
  const degrees = (axisOf(quads) * 180) / Math.PI;
  const isStrip = Math.max(photo.width / photo.height, photo.height / photo.width) > STRIP_SHAPE;
  const tilt = isStrip ? 90 * Math.round(degrees / 90) : degrees;
  if (Math.abs(tilt) > MAX_TILT) {
    image = await pixelsOf(pictureOf(photo).rotate(-tilt, { background: 'grey' }));
    quads = await glance(detection, image);
  }
  return { image, quads: await lookCloser(detection, image, quads) };
}

const glance = (detection: DetectionService, image: Image): Promise<Quad[]> =>
  look(
    detection,
    image,
    { left: 0, top: 0, width: image.width, height: image.height },
    scaleTo(GLANCE_PIXELS, image),
  );

/** If the print is small, looks again at just the part with text. */
async function lookCloser(detection: DetectionService, image: Image, quads: Quad[]): Promise<Quad[]> {
  const heights = quads.map((quad) => heightOf(lengthwise(quad))).sort((a, b) => a - b);
  const lineHeight = heights[heights.length >> 1];
  if (!lineHeight || lineHeight * scaleTo(GLANCE_PIXELS, image) >= MIN_LINE_HEIGHT) return quads;
  const part = around(quads, 4 * lineHeight, image);
  return look(
    detection,
    image,
    part,
    Math.min(GOOD_LINE_HEIGHT / lineHeight, scaleTo(CLOSE_LOOK_PIXELS, part)),
  );
}

const scaleTo = (pixels: number, { width, height }: Region | Image): number =>
  Math.sqrt(pixels / (width * height));

async function look(detection: DetectionService, image: Image, part: Region, scale: number): Promise<Quad[]> {
  const scaled = (side: number): number => Math.min(Math.ceil((side * scale) / STEP) * STEP, MAX_SIDE);
  const seen = await pixelsOf(
    pictureOf(image).extract(part).resize(scaled(part.width), scaled(part.height), { fit: 'fill' }),
  );
  const quads = (await detection.run(seen)).flatMap(({ points }) => (points ? [points] : []));
  for (const corner of quads.flat()) {
    corner.x = part.left + (corner.x * part.width) / seen.width;
    corner.y = part.top + (corner.y * part.height) / seen.height;
  }
  return quads;
}

function around(quads: Quad[], margin: number, image: Image): Region {
  const span = (axis: 'x' | 'y', size: number): [start: number, length: number] => {
    const places = quads.flat().map((corner) => corner[axis]);
    const start = Math.max(0, Math.floor(Math.min(...places) - margin));
    return [start, Math.min(size, Math.ceil(Math.max(...places) + margin)) - start];
  };
  const [left, width] = span('x', image.width);
  const [top, height] = span('y', image.height);
  return { left, top, width, height };
}
