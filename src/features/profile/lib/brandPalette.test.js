import fc from "fast-check";
import buildBrandPalette from "./brandPalette.js";

const computeLuminance = (hexColor) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = Buffer.from(hexColor.slice(1), "hex")[index] / 255;
    return sum + weight * (value > 0.04045 ? ((value + 0.055) / 1.055) ** 2.4 : value / 12.92);
  }, 0);

const computeContrast = (...colors) => {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

test("text meets WCAG AA for any brand color", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (brandColor) => {
      const { fill, onFill, text, tint } = buildBrandPalette(brandColor);
      expect(fill).toBe(brandColor.toLowerCase());
      expect(computeContrast(onFill, fill)).toBeGreaterThanOrEqual(4.5);
      expect(computeContrast(text, tint)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 1000, examples: [["#FFFFFF"], ["#000000"], ["#FF0000"], ["#777777"]] },
  );
});

test("a value that is not a color cannot inject CSS", () => {
  for (const color of Object.values(buildBrandPalette("#-1}</style><p>"))) {
    expect(color).toMatch(/^#[0-9a-f]{6}$/);
  }
});
