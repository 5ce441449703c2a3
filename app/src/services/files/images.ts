import { limits } from '@scholarship/domain';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import type { Photo, Size } from './localFile';

export interface Region extends Size {
  originX: number;
  originY: number;
}

export function fitWithin({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Applies an edit, shrinks the result to `longestSide` if it is larger, and saves a JPEG. EXIF rotation is the manipulator's. */
async function saveJpeg(
  uri: string,
  longestSide: number,
  compress: number,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    edit?.(context);
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > longestSide) {
      context.resize(fitWithin(image, { width: longestSide, height: longestSide }));
      image.release();
      image = await context.renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    image?.release();
    context.release();
  }
}

let busy: Promise<unknown> = Promise.resolve();

/** The manipulator decodes at full size, and a cheap phone has no memory for two photos at once. */
function inTurn(work: () => Promise<Photo>): Promise<Photo> {
  const turn = busy.then(work, work);
  busy = turn;
  return turn;
}

export const toJpeg = (uri: string, region?: Region): Promise<Photo> =>
  inTurn(() => saveJpeg(uri, limits.imageSide, 0.88, (context) => region && context.crop(region)));

/** Keeps every pixel, since a crop may follow. */
export const rotatePhoto = (uri: string, degrees: number): Promise<Photo> =>
  inTurn(() => saveJpeg(uri, Infinity, 0.95, (context) => degrees !== 0 && context.rotate(degrees)));
