import { colord } from "colord";

import { clampNumber } from "@/utils/numbers";

const RASTER_WIDTH = 360;
const RASTER_HEIGHT = 450;

const BMP_HEADER_SIZE = 54;
const BYTES_PER_PIXEL = 3;

/** Returns the distance in pixels from a point to the edge of a shape, negative inside it. */
export type Shape = (x: number, y: number) => number;

export interface Layer {
  shape: Shape;
  color: string;
  /** The width of the edge, in pixels. A wide edge makes a gradient or a glow. */
  blur?: number;
  opacity?: number;
}

function createBmpHeader(fileSize: number): Uint8Array {
  const header = new DataView(new ArrayBuffer(BMP_HEADER_SIZE));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, fileSize, true);
  header.setUint32(10, BMP_HEADER_SIZE, true); // Offset of the pixels
  header.setUint32(14, 40, true); // Size of the info header
  header.setInt32(18, RASTER_WIDTH, true);
  header.setInt32(22, RASTER_HEIGHT, true);
  header.setUint16(26, 1, true); // Color planes
  header.setUint16(28, 8 * BYTES_PER_PIXEL, true);
  return new Uint8Array(header.buffer);
}

function paintLayer(pixels: Uint8ClampedArray, layer: Layer): void {
  const { shape, color, blur = 1.2, opacity = 1 } = layer;
  const { r, g, b } = colord(color).toRgb();
  const channels = [b, g, r];
  for (let y = 0; y < RASTER_HEIGHT; y += 1) {
    for (let x = 0; x < RASTER_WIDTH; x += 1) {
      const alpha = opacity * clampNumber(0.5 - shape(x, y) / blur, 0, 1);
      if (alpha === 0) continue;
      const offset = ((RASTER_HEIGHT - 1 - y) * RASTER_WIDTH + x) * BYTES_PER_PIXEL;
      channels.forEach((value, index) => {
        pixels[offset + index] = value * alpha + (pixels[offset + index] ?? 0) * (1 - alpha);
      });
    }
  }
}

/** Paints `layers` back to front into a BMP file, which needs neither a canvas nor an encoder. */
export function renderBmp(layers: readonly Layer[]): Uint8Array {
  const file = new Uint8Array(BMP_HEADER_SIZE + RASTER_WIDTH * RASTER_HEIGHT * BYTES_PER_PIXEL);
  file.set(createBmpHeader(file.length));
  const pixels = new Uint8ClampedArray(file.buffer, BMP_HEADER_SIZE);
  for (const layer of layers) paintLayer(pixels, layer);
  return file;
}
