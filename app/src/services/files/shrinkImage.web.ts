import { limits } from '@scholarship/domain';
import { fitWithin } from './images';

// In a browser the manipulator resamples in JavaScript, which freezes the page for seconds on a phone's photo.
export async function shrinkImage(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const side = Math.min(limits.imageSide, Math.max(bitmap.width, bitmap.height));
  const { width, height } = fitWithin(bitmap, { width: side, height: side });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 }));
}
