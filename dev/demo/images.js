import { buildMediaUrl } from "../../functions/domain/media.js";
import { memoizeByObject } from "../../lib/collections.js";
import { drawPng } from "./png.js";

// Each function returns the colour at (x, y), in units of the image's width.

const ELEVATION_COLORS = [
  [166, 206, 227],
  [190, 221, 178],
  [210, 230, 184],
  [232, 236, 192],
  [240, 226, 178],
  [230, 205, 160],
];

const PARCEL_COLORS = [
  [124, 156, 88],
  [196, 184, 120],
  [88, 128, 76],
  [168, 140, 100],
  [150, 176, 104],
];

function getContourColor(x, y) {
  const elevation = 3 + 1.6 * Math.sin(5 * x + 2 * y) + 1.35 * Math.cos(7 * y - 3 * x * x);
  return elevation % 0.5 < 0.03 ? [150, 116, 78] : ELEVATION_COLORS[Math.floor(elevation)];
}

function getTargetColor(x, y) {
  const u = (x - 0.5) * 0.97 + (y - 0.66) * 0.24;
  const v = (y - 0.66) * 0.97 - (x - 0.5) * 0.24;
  if (Math.hypot(u, v) < 0.03) return [240, 110, 30];
  if (Math.max(Math.abs(u), Math.abs(v)) < 0.3) return u * v > 0 ? [28, 30, 34] : [244, 244, 240];
  return Math.sin(70 * x + 4 * Math.sin(23 * y)) > 0.4 ? [96, 138, 74] : [110, 152, 84];
}

function getParcelColor(x, y) {
  if (Math.abs(y - 0.42 - 0.09 * Math.sin(7 * x)) < 0.018) return [92, 148, 188];
  const row = 5 * y + x + 1;
  const column = 5 * x - y + 1 + 0.4 * Math.floor(row);
  if (row % 1 < 0.035 || column % 1 < 0.035) return [236, 230, 210];
  return PARCEL_COLORS[(Math.floor(column) * 3 + Math.floor(row) ** 2) % PARCEL_COLORS.length];
}

function defineImage(name, width, height, getColor) {
  return { url: buildMediaUrl(`demo-${name}.png`), width, height, getColor };
}

/** The images that demo rows refer to. The fake `MediaStore` serves them to every account. */
export const DEMO_IMAGES = {
  contours: defineImage("contours", 800, 600, getContourColor),
  target: defineImage("target", 600, 800, getTargetColor),
  parcels: defineImage("parcels", 800, 600, getParcelColor),
};

/** Returns a value of `DEMO_IMAGES` as `{ bytes, width, height }`. */
export const drawDemoImage = memoizeByObject(({ width, height, getColor }) =>
  drawPng(width, height, (x, y) => getColor(x / width, y / width)),
);
