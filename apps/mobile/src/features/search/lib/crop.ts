import type { CropRectangle } from "@/device/types";

/** Edges as fractions of the photo's width and height. */
export interface CropBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  horizontal: "left" | "right";
  vertical: "top" | "bottom";
}

interface Size {
  width: number;
  height: number;
}

export const DEFAULT_CROP_BOX: CropBox = { left: 0.12, top: 0.12, right: 0.88, bottom: 0.88 };
const MIN_SIDE = 0.15;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function moveBox(box: CropBox, deltaX: number, deltaY: number): CropBox {
  const x = clamp(deltaX, -box.left, 1 - box.right);
  const y = clamp(deltaY, -box.top, 1 - box.bottom);
  return { left: box.left + x, top: box.top + y, right: box.right + x, bottom: box.bottom + y };
}

export function moveCorner(box: CropBox, corner: Corner, deltaX: number, deltaY: number): CropBox {
  return {
    ...box,
    ...(corner.horizontal === "left"
      ? { left: clamp(box.left + deltaX, 0, box.right - MIN_SIDE) }
      : { right: clamp(box.right + deltaX, box.left + MIN_SIDE, 1) }),
    ...(corner.vertical === "top"
      ? { top: clamp(box.top + deltaY, 0, box.bottom - MIN_SIDE) }
      : { bottom: clamp(box.bottom + deltaY, box.top + MIN_SIDE, 1) }),
  };
}

/** Moves every edge outwards by `amount`, or inwards if it is negative. */
export function growBox(box: CropBox, amount: number): CropBox {
  const grown = moveCorner(box, { horizontal: "left", vertical: "top" }, -amount, -amount);
  return moveCorner(grown, { horizontal: "right", vertical: "bottom" }, amount, amount);
}

/** Returns whole pixels inside `size`, because the phone rejects any other rectangle. */
export function getCropRectangle(box: CropBox, size: Size): CropRectangle {
  const originX = clamp(Math.floor(box.left * size.width), 0, size.width - 1);
  const originY = clamp(Math.floor(box.top * size.height), 0, size.height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(box.right * size.width) - originX, 1, size.width - originX),
    height: clamp(Math.round(box.bottom * size.height) - originY, 1, size.height - originY),
  };
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
