/** Scales a size down, in whole pixels, until neither side exceeds `maxLongSide`. */
export const fitToLongSide = ({ width, height }, maxLongSide) => {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
