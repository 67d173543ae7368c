import { G, Image, Path, Rect } from "react-native-svg";
import lightTheme from "../../../assets/theme/lightTheme.js";
import { clampNumber } from "../../../helpers/numbers.js";
import {
  estimateTextWidth,
  LINE_HEIGHT_RATIO,
  wrapText,
} from "../../../helpers/textMeasurement.js";
import { SvgTextLines } from "../../media/index.js";
import buildBrandPalette from "../../profile/lib/brandPalette.js";
import { PAIR_ROLES, PHOTO_ROLE_LABELS } from "../constants.js";

// The image leaves the app, so it never follows the phone's dark mode.
const { colors } = lightTheme;
const MARGIN = 32;
const CUTOUT_INSET = 2;
const BADGE = { fontSize: 40, height: 72, padding: 28 };
const LOGO_PADDING = 10;
const MAX_LOGO_ASPECT_RATIO = 3;
const MAX_NAME_FONT_SIZE = 58;
const PHONE_FONT_SIZE = 36;

const RoleBadge = ({ label, frame }) => {
  const { fontSize, height, padding } = BADGE;
  const width = estimateTextWidth(label, { fontSize }) + 2 * padding;
  const [x, y] = [frame.x + MARGIN, frame.y + MARGIN];
  return (
    <>
      <Rect {...{ x, y, width, height }} rx={height / 2} fill={colors.photoLabel} />
      <SvgTextLines
        lines={[label]}
        x={x + width / 2}
        centerY={y + height / 2}
        fontSize={fontSize}
        textAnchor="middle"
        fill={colors.onPrimary}
      />
    </>
  );
};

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
  const cutouts = PAIR_ROLES.map((role) => buildRectangleData(layout[role], CUTOUT_INSET));
  const pathData = [buildRectangleData(layout, 0), ...cutouts].join(" ");
  return <Path d={pathData} fillRule="evenodd" fill={colors.surface} />;
};

/** The SVG elements of a shared pair. `layout` is as from computePairLayout. */
const PairImageContent = ({ layout, business, getImageProps }) => (
  <>
    <Background layout={layout} />
    {PAIR_ROLES.map((role) => (
      <G key={role}>
        <Image {...layout[role]} preserveAspectRatio="none" {...getImageProps(role)} />
        <RoleBadge label={PHOTO_ROLE_LABELS[role]} frame={layout[role]} />
      </G>
    ))}
    <BrandBanner frame={layout.banner} business={business} getImageProps={getImageProps} />
  </>
);

export default PairImageContent;
