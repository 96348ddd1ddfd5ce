import type { PhotoLimits } from '../../../src/types/device';

const wobble = (most: number) => (Math.random() * 2 - 1) * most;

/** A JPEG of what a camera sees, within the limits. */
export async function takeShot(
  view: HTMLImageElement | HTMLVideoElement,
  { longEdgePx, maxBytes }: PhotoLimits,
  handHeld: boolean,
): Promise<Blob> {
  const frame = await createImageBitmap(view);
  const scale = Math.min(1, longEdgePx / Math.max(frame.width, frame.height));
  const width = Math.round(frame.width * scale);
  const height = Math.round(frame.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;

  context.translate(width / 2, height / 2);
  // No two selfies are alike, and the server flags a picture that it has seen.
  if (handHeld) {
    context.translate(wobble(24), wobble(24));
    context.rotate(wobble(0.05));
    const zoom = 1.26 + wobble(0.08);
    context.scale(zoom, zoom);
    context.filter = `brightness(${1 + wobble(0.06)})`;
  }
  context.drawImage(frame, -width / 2, -height / 2, width, height);

  for (let quality = 0.8; ; quality -= 0.1) {
    const shot = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (shot.size <= maxBytes || quality < 0.2) {
      return shot;
    }
  }
}
