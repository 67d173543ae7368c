import { Image, Path, Rect } from "react-native-svg";
import lightTheme from "../../../assets/theme/lightTheme.js";
import { clampNumber } from "../../../helpers/numbers.js";
import { LINE_HEIGHT_RATIO, wrapText } from "../../../helpers/textMeasurement.js";
import { SvgTextLines } from "../../media/index.js";
import buildBrandPalette from "../../profile/lib/brandPalette.js";

// The image leaves the app, so it never follows the phone's dark mode.
const { colors } = lightTheme;
const MARGIN = 32;
const CUTOUT_INSET = 2;
const LOGO_PADDING = 10;
const MAX_LOGO_ASPECT_RATIO = 3;
const MAX_NAME_FONT_SIZE = 58;
const PHONE_FONT_SIZE = 36;

const fitName = (name, maxWidth, maxHeight, fontSize = MAX_NAME_FONT_SIZE) => {
  const lines = wrapText(name, maxWidth, { fontSize });
  const height = lines.length * fontSize * LINE_HEIGHT_RATIO;
  return height <= maxHeight
    ? { lines, fontSize, height }
    : fitName(name, maxWidth, maxHeight, fontSize - 2);
};

const BrandBanner = ({ frame, business, getImageProps }) => {
  const logoHeight = frame.height - 2 * MARGIN;
  const logoWidth = logoHeight * clampNumber(business.logoAspectRatio, 1, MAX_LOGO_ASPECT_RATIO);
  const textX = business.logoAspectRatio ? logoWidth + 2 * MARGIN : 1.5 * MARGIN;
  const centerY = frame.y + frame.height / 2;
  const phoneHeight = business.phone ? PHONE_FONT_SIZE * LINE_HEIGHT_RATIO : 0;
  const name = fitName(
    business.name,
    frame.width - textX - MARGIN,
    frame.height - MARGIN - phoneHeight,
  );
  const palette = buildBrandPalette(business.brandColor);
  const textProps = { x: textX, fill: palette.onFill };

  return (
    <>
      <Rect {...frame} fill={palette.fill} />
      {business.logoAspectRatio ? (
        <>
          <Rect
            x={MARGIN}
            y={frame.y + MARGIN}
            width={logoWidth}
            height={logoHeight}
            rx={20}
            fill={colors.surface}
          />
          <Image
            x={MARGIN + LOGO_PADDING}
            y={frame.y + MARGIN + LOGO_PADDING}
            width={logoWidth - 2 * LOGO_PADDING}
            height={logoHeight - 2 * LOGO_PADDING}
            {...getImageProps("logo")}
          />
        </>
      ) : null}
      <SvgTextLines
        lines={name.lines}
        centerY={centerY - phoneHeight / 2}
        fontSize={name.fontSize}
        {...textProps}
      />
      {business.phone ? (
        <SvgTextLines
          lines={[business.phone]}
          centerY={centerY + name.height / 2}
          fontSize={PHONE_FONT_SIZE}
          {...textProps}
        />
      ) : null}
    </>
  );
};

const buildRectangleData = ({ x = 0, y = 0, width, height }, inset) =>
  `M${x + inset},${y + inset} H${x + width - inset} V${y + height - inset} H${x + inset} Z`;

// It has a hole under each photo, so that rasterizeSvg detects one that was not drawn.
const Background = ({ layout }) => {
  const cutouts = layout.images.map(({ frame }) => buildRectangleData(frame, CUTOUT_INSET));
  const pathData = [buildRectangleData(layout, 0), ...cutouts].join(" ");
  return <Path d={pathData} fillRule="evenodd" fill={colors.surface} />;
};

/** The SVG elements of a shared picture. `layout` is as from buildCollageLayout. */
const CollageContent = ({ layout, business, getImageProps }) => (
  <>
    <Background layout={layout} />
    {layout.images.map(({ frame }, index) => (
      <Image
        key={index}
        {...frame}
        preserveAspectRatio="none"
        {...getImageProps(`photo${index}`)}
      />
    ))}
    {layout.texts.map(({ color = "text", ...textProps }, index) => (
      <SvgTextLines key={index} fill={colors[color]} {...textProps} />
    ))}
    <BrandBanner frame={layout.banner} business={business} getImageProps={getImageProps} />
  </>
);

export default CollageContent;
