import { ImageManipulator } from 'expo-image-manipulator';

/** Resolves to a native image, which the caller must release. `source` is a file URI or a native image. */
async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) {
      context.resize(size);
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Saves `source` with a long side of at most `maxSide` pixels, and resolves to the result of `saveAsync(saveOptions)`.
 * It measures the decoded image, because a picker can report the size before EXIF rotation, or 0.
 */
export async function saveResizedImage(source, { maxSide, ...saveOptions }) {
  const original = await renderImage(source);
  const longSide = original.width >= original.height ? 'width' : 'height';
  const size = { [longSide]: Math.min(original[longSide], maxSide) };
  const image = await renderImage(original, size).finally(() => original.release());
  return image.saveAsync(saveOptions).finally(() => image.release());
}
