export type Size = { width: number; height: number };

/** `x` and `y` are the offset of the image's centre from the viewport's, in points. */
export type Zoom = { scale: number; x: number; y: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the point at the centre of the viewport in place. */
export function scaleZoom(zoom: Zoom, factor: number, viewport: Size): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return clampOffset({ scale, x: zoom.x * ratio, y: zoom.y * ratio }, viewport);
}

export function translateZoom(zoom: Zoom, deltaX: number, deltaY: number, viewport: Size): Zoom {
  return clampOffset({ scale: zoom.scale, x: zoom.x + deltaX, y: zoom.y + deltaY }, viewport);
}

/** Zooms out when zoomed in, and otherwise zooms in on `point`, which is measured from the viewport's top left. */
export function toggleZoom(zoom: Zoom, point: { x: number; y: number }, viewport: Size): Zoom {
  if (zoom.scale > 1) return INITIAL_ZOOM;
  const x = (viewport.width / 2 - point.x) * (DOUBLE_TAP_SCALE - 1);
  const y = (viewport.height / 2 - point.y) * (DOUBLE_TAP_SCALE - 1);
  return { scale: DOUBLE_TAP_SCALE, x, y };
}

function clampOffset({ scale, x, y }: Zoom, { width, height }: Size): Zoom {
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
