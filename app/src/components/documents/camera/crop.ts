import type { Region } from '@/services/files/images';
import type { Size } from '@/services/files/localFile';

/** Each edge as a fraction of the photo's width or height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const corners = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;
export type Corner = keyof typeof corners;

export const wholePhoto: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const smallestSide = 0.15;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export function moveCorner(crop: Crop, corner: Corner, dx: number, dy: number): Crop {
  const [side, end] = corners[corner];
  const moved = {
    left: clamp(crop.left + dx, 0, crop.right - smallestSide),
    right: clamp(crop.right + dx, crop.left + smallestSide, 1),
    top: clamp(crop.top + dy, 0, crop.bottom - smallestSide),
    bottom: clamp(crop.bottom + dy, crop.top + smallestSide, 1),
  };
  return { ...crop, [side]: moved[side], [end]: moved[end] };
}

/** The same part of the photo after a quarter turn clockwise. */
export const turnCrop = ({ left, top, right, bottom }: Crop): Crop => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

/** Whole pixels inside the photo: the native manipulator throws on a region that overhangs it. */
export function regionOf(crop: Crop, { width, height }: Size): Region {
  const originX = Math.max(0, Math.round(crop.left * width));
  const originY = Math.max(0, Math.round(crop.top * height));
  return {
    originX,
    originY,
    width: Math.round(crop.right * width) - originX,
    height: Math.round(crop.bottom * height) - originY,
  };
}
