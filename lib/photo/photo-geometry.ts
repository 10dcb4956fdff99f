import type { ActionCrop } from 'expo-image-manipulator';

export type Size = { width: number; height: number };

/** A part of a photo, in fractions (0 to 1) of its width and height. */
export type Region = Size & { x: number; y: number };

export const CROP_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type CropCorner = (typeof CROP_CORNERS)[number];

/** `region` is a part of the photo once it has been turned clockwise. */
export type PhotoEdit = { quarterTurnCount: number; region: Region };

export const FULL_REGION: Region = { x: 0, y: 0, width: 1, height: 1 };
export const MIN_REGION_SIDE = 0.12;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function moveRegion(region: Region, deltaX: number, deltaY: number): Region {
  return {
    ...region,
    x: clampNumber(region.x + deltaX, 0, 1 - region.width),
    y: clampNumber(region.y + deltaY, 0, 1 - region.height),
  };
}

/** Moves one corner. The region stays inside the photo and keeps at least `MIN_REGION_SIDE`. */
export function resizeRegion(
  region: Region,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): Region {
  let [left, right] = [region.x, region.x + region.width];
  let [top, bottom] = [region.y, region.y + region.height];
  if (corner.endsWith('Left')) left = clampNumber(left + deltaX, 0, right - MIN_REGION_SIDE);
  else right = clampNumber(right + deltaX, left + MIN_REGION_SIDE, 1);
  if (corner.startsWith('top')) top = clampNumber(top + deltaY, 0, bottom - MIN_REGION_SIDE);
  else bottom = clampNumber(bottom + deltaY, top + MIN_REGION_SIDE, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Turns the photo a quarter clockwise. The region keeps framing the same content. */
export function rotateEdit({ quarterTurnCount, region }: PhotoEdit): PhotoEdit {
  return {
    quarterTurnCount: (quarterTurnCount + 1) % 4,
    region: {
      x: 1 - region.y - region.height,
      y: region.x,
      width: region.height,
      height: region.width,
    },
  };
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the largest size within `bounds` that has the proportions of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Adds a margin on every side, as far as the photo's edges. */
export function padRegion(region: Region, margin: number): Region {
  const x = Math.max(0, region.x - margin);
  const y = Math.max(0, region.y - margin);
  return {
    x,
    y,
    width: Math.min(1, region.x + region.width + margin) - x,
    height: Math.min(1, region.y + region.height + margin) - y,
  };
}

/** Returns whole pixels inside the image, since the native crop rejects any overflow. */
export function toPixelRectangle(region: Region, image: Size): ActionCrop['crop'] {
  const originX = clampNumber(Math.round(region.x * image.width), 0, image.width - 1);
  const originY = clampNumber(Math.round(region.y * image.height), 0, image.height - 1);
  return {
    originX,
    originY,
    width: clampNumber(Math.round(region.width * image.width), 1, image.width - originX),
    height: clampNumber(Math.round(region.height * image.height), 1, image.height - originY),
  };
}

/** Shrinks `size` until its longer side is `maxSide`. A smaller size is not enlarged. */
export function limitSize(size: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
