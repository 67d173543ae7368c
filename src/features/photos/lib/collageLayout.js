export const COLLAGE_WIDTH = 1440;
export const COLLAGE_GAP = 10;
const BANNER_HEIGHT = 190;

/**
 * Adds the business's `banner` under content that ends at `contentHeight`, and the picture's size.
 * `images` is `[{ fileName, frame: { x, y, width, height } }]`, and `texts` holds SvgTextLines props
 * with an optional theme `color`.
 */
export const buildCollageLayout = ({ images, texts, contentHeight }) => {
  const banner = {
    x: 0,
    y: Math.floor(contentHeight),
    width: COLLAGE_WIDTH,
    height: BANNER_HEIGHT,
  };
  return { images, texts, banner, width: COLLAGE_WIDTH, height: banner.y + BANNER_HEIGHT };
};
