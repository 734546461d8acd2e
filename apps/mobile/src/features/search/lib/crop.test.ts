import fc from "fast-check";
import { DEFAULT_CROP_BOX, fitSize, getCropRectangle, moveBox, moveCorner } from "./crop";

const BOX = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.5 };

it("stops a moved box at the photo's edge without resizing it", () => {
  expect(moveBox(BOX, 1, -1)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.25 });
});

it("stops a corner before it crosses the opposite one", () => {
  const box = moveCorner(BOX, { horizontal: "right", vertical: "bottom" }, -1, -1);
  expect(box).toEqual({ left: 0.25, top: 0.25, right: 0.4, bottom: 0.4 });
});

it("converts a box to pixels", () => {
  const rectangle = getCropRectangle(BOX, { width: 1200, height: 900 });
  expect(rectangle).toEqual({ originX: 300, originY: 225, width: 600, height: 225 });
});

it("keeps the rectangle inside the photo after any drag", () => {
  const delta = fc.double({ min: -2, max: 2, noNaN: true });
  const side = fc.integer({ min: 1, max: 1280 });
  fc.assert(
    fc.property(delta, delta, side, side, (cornerDelta, boxDelta, width, height) => {
      const corner = { horizontal: "left", vertical: "bottom" } as const;
      const resized = moveCorner(DEFAULT_CROP_BOX, corner, cornerDelta, cornerDelta);
      const rectangle = getCropRectangle(moveBox(resized, boxDelta, boxDelta), { width, height });
      expect(Math.min(rectangle.originX, rectangle.originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(rectangle.width, rectangle.height)).toBeGreaterThanOrEqual(1);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
      expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
    }),
    { seed: 7 },
  );
});

it("fits a wide photo to the available width", () => {
  const size = fitSize({ width: 1200, height: 900 }, { width: 300, height: 500 });
  expect(size).toEqual({ width: 300, height: 225 });
});
