import type { Layer, Shape } from "./raster";

function createFill(color: string): Layer {
  return { shape: () => -Infinity, color };
}

/** Fades from transparent at `top` to `color` at `bottom`. */
function createGradient(color: string, top: number, bottom: number): Layer {
  return { shape: (_x, y) => (top + bottom) / 2 - y, color, blur: bottom - top };
}

function createCircle(centerX: number, centerY: number, radius: number): Shape {
  return (x, y) => Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) - radius;
}

function createRectangle(left: number, top: number, right: number, bottom: number): Shape {
  return (x, y) => Math.max(left - x, x - right, top - y, y - bottom);
}

function createWave(level: number, amplitude: number, period: number, phase: number): Shape {
  return (x, y) => level + amplitude * Math.sin((2 * Math.PI * x) / period + phase) - y;
}

function createPeak(peakX: number, peakY: number, slope: number): Shape {
  return (x, y) => (peakY + slope * Math.abs(x - peakX) - y) / (1 + slope / 2);
}

function intersectShapes(first: Shape, second: Shape): Shape {
  return (x, y) => Math.max(first(x, y), second(x, y));
}

function uniteShapes(first: Shape, second: Shape): Shape {
  return (x, y) => Math.min(first(x, y), second(x, y));
}

/** A pointed leaf that grows from its base, `degrees` clockwise from straight up. */
function createLeaf(baseX: number, baseY: number, length: number, degrees: number): Shape {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return (x, y) => {
    const fraction = ((x - baseX) * sine - (y - baseY) * cosine) / length;
    return (
      Math.abs((x - baseX) * cosine + (y - baseY) * sine) - 0.6 * length * fraction * (1 - fraction)
    );
  };
}

const WINDOW = uniteShapes(createCircle(180, 160, 104), createRectangle(76, 160, 284, 372));

export const SAMPLE_PICTURES = {
  sunrise: [
    createFill("#BFDCE6"),
    createGradient("#F6BE97", 40, 290),
    { shape: createCircle(236, 236, 110), color: "#FFF1D2", blur: 170, opacity: 0.8 },
    { shape: createCircle(236, 236, 54), color: "#FFF6E0" },
    { shape: createWave(268, 22, 430, 3.4), color: "#A9BFB2" },
    { shape: createWave(322, 24, 380, 0.9), color: "#6F9A92" },
    { shape: createWave(384, 18, 460, 3.6), color: "#3B6766" },
  ],
  sea: [
    createFill("#F9DCDD"),
    createGradient("#EC9FA4", 30, 280),
    { shape: createCircle(180, 240, 66), color: "#FFF0DC" },
    { shape: createWave(262, 0, 100, 0), color: "#C9849A" },
    { shape: createWave(316, 5, 130, 1), color: "#A66A88" },
    { shape: createWave(378, 8, 190, 3), color: "#744C72" },
  ],
  mountains: [
    createFill("#17294A"),
    createGradient("#8B87B5", 40, 360),
    { shape: createCircle(268, 104, 30), color: "#F7EED2" },
    { shape: uniteShapes(createPeak(120, 176, 1.15), createPeak(270, 236, 1)), color: "#46578A" },
    {
      shape: intersectShapes(createPeak(120, 176, 1.15), (x, y) => y - 220 - 7 * Math.sin(x / 5)),
      color: "#E5E6F4",
    },
    { shape: uniteShapes(createPeak(20, 296, 0.7), createPeak(300, 304, 0.6)), color: "#26375C" },
    { shape: createWave(404, 10, 400, 1), color: "#13213A" },
  ],
  plant: [
    createFill("#F3DEC3"),
    { shape: createCircle(196, 190, 128), color: "#FBF0DC" },
    { shape: createWave(388, 0, 100, 0), color: "#DDB48C" },
    {
      shape: uniteShapes(createLeaf(180, 316, 220, -20), createLeaf(180, 316, 215, 24)),
      color: "#7FA382",
    },
    {
      shape: uniteShapes(createLeaf(180, 316, 165, -50), createLeaf(180, 316, 160, 54)),
      color: "#54806A",
    },
    { shape: createLeaf(180, 320, 262, 2), color: "#2F5D50" },
    {
      shape: (x, y) => Math.max(Math.abs(x - 180) - 56 + (y - 304) / 7, 304 - y, y - 408),
      color: "#B85F3E",
    },
  ],
  window: [
    createFill("#C97B57"),
    { shape: (x, y) => WINDOW(x, y) - 12, color: "#FBEFDD" },
    { shape: WINDOW, color: "#BFDDE8" },
    { shape: createCircle(224, 168, 28), color: "#FFF3C9" },
    { shape: intersectShapes(WINDOW, createWave(286, 16, 300, 2.4)), color: "#8DB596" },
    { shape: intersectShapes(WINDOW, createWave(334, 12, 260, 5.6)), color: "#558670" },
    {
      shape: uniteShapes(createRectangle(177, 54, 183, 374), createRectangle(70, 226, 290, 232)),
      color: "#FBEFDD",
    },
  ],
} satisfies Record<string, Layer[]>;

export type PictureName = keyof typeof SAMPLE_PICTURES;
