import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

export async function pixelsOf(picture: Sharp): Promise<Image> {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

export const pictureOf = ({ data, width, height }: Image): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });
