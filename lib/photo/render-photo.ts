import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitSize, toPixelRectangle, type PhotoEdit } from './photo-geometry';

/** A cropped JPEG in the account's files. It is plain JSON, so a draft can hold it. */
export type LocalPhoto = { uri: string };

const MAX_PHOTO_SIDE = 1600;
const JPEG_QUALITY = 0.88;
const DEGREES_PER_QUARTER_TURN = 90;

/**
 * Turns, crops and shrinks a photo to 1600 px, and returns the URI of a temporary file. It always
 * encodes a new JPEG, since the picker returns HEIC unchanged and the original carries its location.
 */
export async function renderPhoto(
  sourceUri: string,
  { quarterTurnCount, region }: PhotoEdit,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  if (quarterTurnCount > 0) context.rotate(quarterTurnCount * DEGREES_PER_QUARTER_TURN);
  // The decoded size is the only one that accounts for the EXIF orientation on every platform.
  const uprightImage = await context.renderAsync();
  const rectangle = toPixelRectangle(region, uprightImage);
  const image = await context
    .crop(rectangle)
    .resize(limitSize(rectangle, MAX_PHOTO_SIDE))
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds tens of megabytes that the garbage collector does not see.
  for (const nativeObject of [uprightImage, image, context]) nativeObject.release();
  return uri;
}
