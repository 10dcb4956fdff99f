import fc from 'fast-check';

import {
  CROP_CORNERS,
  FULL_REGION,
  limitSize,
  MIN_REGION_SIDE,
  moveRegion,
  resizeRegion,
  rotateEdit,
  toPixelRectangle,
} from './photo-geometry';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const TOLERANCE = 1e-9;

const deltaArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
const regionArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...CROP_CORNERS, null), deltaArbitrary, deltaArbitrary))
  .map((drags) =>
    drags.reduce(
      (region, [corner, deltaX, deltaY]) =>
        corner ? resizeRegion(region, corner, deltaX, deltaY) : moveRegion(region, deltaX, deltaY),
      FULL_REGION,
    ),
  );

test('no sequence of drags moves the region out of the photo', () => {
  fc.assert(
    fc.property(regionArbitrary, ({ x, y, width, height }) => {
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(-TOLERANCE);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + TOLERANCE);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of drags shrinks the region below its minimum', () => {
  fc.assert(
    fc.property(regionArbitrary, ({ width, height }) => {
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_REGION_SIDE - TOLERANCE);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the pixel rectangle never overflows the image', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 8000 });
  fc.assert(
    fc.property(regionArbitrary, sideArbitrary, sideArbitrary, (region, width, height) => {
      const rectangle = toPixelRectangle(region, { width, height });
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
      expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a clockwise turn moves a top-left region to the top right', () => {
  const edit = { quarterTurnCount: 0, region: { x: 0, y: 0, width: 0.5, height: 0.25 } };

  expect(rotateEdit(edit)).toEqual({
    quarterTurnCount: 1,
    region: { x: 0.75, y: 0, width: 0.25, height: 0.5 },
  });
});

test('the longer side is reduced to the limit', () => {
  expect(limitSize({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('a small photo is not enlarged', () => {
  expect(limitSize({ width: 800, height: 600 }, 1600)).toEqual({ width: 800, height: 600 });
});
