import fc from 'fast-check';
import { corners, moveCorner, regionOf, turnCrop, wholePhoto } from '@/components/documents/camera/crop';

const shift = fc.double({ min: -2, max: 2, noNaN: true });
const gesture = fc.option(fc.tuple(fc.constantFrom(...Object.keys(corners)), shift, shift));
const side = fc.integer({ min: 100, max: 8000 });

test('after any drags and turns, the crop is a region of whole pixels inside the photo', () => {
  fc.assert(
    fc.property(fc.array(gesture), side, side, (gestures, width, height) => {
      const crop = gestures.reduce((now, drag) => (drag ? moveCorner(now, ...drag) : turnCrop(now)), wholePhoto);
      const region = regionOf(crop, { width, height });
      expect(Object.values(region).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(Math.min(region.width, region.height)).toBeGreaterThan(10);
      expect(region.originX + region.width).toBeLessThanOrEqual(width);
      expect(region.originY + region.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});

test('a turn clockwise takes the top left quarter to the top right', () => {
  expect(turnCrop({ left: 0, top: 0, right: 0.5, bottom: 0.5 })).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});
