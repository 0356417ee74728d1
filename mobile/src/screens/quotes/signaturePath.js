import { SIGNATURE_FORMAT } from '@hoistbook/domain';

// In units of the signature's box. Closer points would only lengthen the path.
const MIN_POINT_DISTANCE = 1.5;

const limitCoordinate = (value, max) => Math.round(Math.min(Math.max(value, 0), max) * 10) / 10;

/** Converts a touch on a pad that is `padWidth` dp wide to a point inside the signature's box. */
export function convertTouchToPoint({ x, y }, padWidth) {
  const { width, height } = SIGNATURE_FORMAT;
  const scale = width / padWidth;
  return { x: limitCoordinate(x * scale, width), y: limitCoordinate(y * scale, height) };
}

/**
 * Returns `drawing`, which is `{ path, lastPoint }`, continued to `point`. Without a `lastPoint` a stroke starts, as a
 * dot. A path that has reached the length limit stays unchanged.
 */
export function extendDrawing(drawing, point) {
  const { lastPoint } = drawing;
  if (lastPoint && Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE) {
    return drawing;
  }
  const coordinates = `${point.x} ${point.y}`;
  const path = `${drawing.path}${lastPoint ? '' : `M${coordinates}`}L${coordinates}`;
  return path.length > SIGNATURE_FORMAT.maxLength ? drawing : { path, lastPoint: point };
}
