export const PHOTO_SIZE = { width: 1200, height: 900 };

const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join("");

const drawRectangle = (x, y, width, height, fill, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;

const drawLines = (pathData, color, width, opacity = 1) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;

// The filter keeps the shape's color, and takes its opacity from fractal noise.
const defineNoiseFilter = (id, frequency, octaveCount, gain, bias) => `
  <filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaveCount}"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  ${gain} 0 0 0 ${bias}"/>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>`;

const DEFINITIONS = `<defs>
  ${defineNoiseFilter("stains", "0.007 0.02", 4, 2.2, -0.55)}
  ${defineNoiseFilter("streaks", "0.02 0.003", 4, 2.2, -0.7)}
  ${defineNoiseFilter("grain", "0.35", 1, 1.6, -0.55)}
  <linearGradient id="shadow" x2="0" y2="1">
    <stop stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/>
  </linearGradient>
  <linearGradient id="glass" x2="0.6" y2="1">
    <stop stop-color="#A9CBE0"/><stop offset="1" stop-color="#27404F"/>
  </linearGradient>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#7DB4E6"/><stop offset="1" stop-color="#E2F0F8"/>
  </linearGradient>
  <radialGradient id="vignette" r="0.75">
    <stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.28"/>
  </radialGradient>
</defs>`;

const LEAF_COLORS = ["#2F5A2B", "#437536", "#5C9144", "#38662F", "#79A855"];

const drawShrub = (x, y, radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * 0.78}" fill="#24451F"/>` +
  repeatShape(170, (index) => {
    const distance = radius * Math.sqrt(index / 170);
    const [leafX, leafY] = [Math.cos(index * 2.4), 0.78 * Math.sin(index * 2.4)];
    return `<ellipse rx="${radius / 8}" ry="${radius / 14}" fill="${LEAF_COLORS[(index * index + (index >> 2)) % 5]}"
      transform="translate(${x + distance * leafX} ${y + distance * leafY}) rotate(${index * 47})"/>`;
  });

const drawWindow = (x, y, width, height) =>
  drawRectangle(x - 8, y - 4, width + 26, height + 28, "#000", 0.18) +
  drawRectangle(x - 14, y - 14, width + 28, height + 28, "#FAFAF7") +
  drawRectangle(x, y, width, height, "url(#glass)") +
  drawLines(`M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`, "#FAFAF7", 7);

const drawSiding = (height, color, boardHeight) =>
  drawRectangle(0, 0, 1200, height, color) +
  repeatShape(Math.floor(height / boardHeight), (index) =>
    drawRectangle(0, index * boardHeight, 1200, boardHeight / 4, "url(#shadow)", 0.7),
  );

const drawGrime = (pathData, filterId = "stains") =>
  `<path d="${pathData}" fill="#5B5440" opacity="0.35"/>
   <path d="${pathData}" fill="#333A22" opacity="0.85" filter="url(#${filterId})"/>`;

const DRIVEWAY_PATH = "M290 420H830L1130 900H30Z";

// Each takes whether the surface is still dirty.
const SCENES = {
  driveway: (isDirty) => `
    ${drawSiding(420, "#CDBFA6", 30)}${drawRectangle(282, 92, 556, 328, "#FBFAF6")}
    ${drawRectangle(302, 112, 516, 308, "#E9E8E2")}
    ${repeatShape(16, (index) => drawRectangle(318 + (index % 4) * 125, 128 + (index >> 2) * 74, 109, 50, index < 4 ? "url(#glass)" : "#F6F5F0"))}
    ${drawWindow(60, 130, 140, 160)}${drawRectangle(0, 0, 1200, 110, "url(#shadow)")}
    ${drawRectangle(930, 160, 130, 64, "#2B2F36")}
    <text x="995" y="208" font-size="44" fill="#FFF" text-anchor="middle">418</text>
    ${drawRectangle(0, 420, 1200, 480, "#679A48")}
    <path d="${DRIVEWAY_PATH}" fill="#DAD7CE"/>${isDirty ? drawGrime(DRIVEWAY_PATH) : ""}
    ${drawLines("M560 420L580 900M236 520H892M144 690H998", "#4A473F", 3, 0.55)}
    ${drawLines("M330 770l42-22 26 14 40-30 34 6", "#26241F", 3, 0.8)}
    ${drawRectangle(0, 420, 1200, 40, "url(#shadow)")}
    ${drawShrub(120, 400, 105)}${drawShrub(980, 400, 88)}${drawShrub(1130, 390, 105)}`,
  siding: (isDirty) => `
    ${drawSiding(720, "#D5E1E8", 48)}${isDirty ? drawGrime("M0 0H1200V720H0Z", "streaks") : ""}
    ${repeatShape(2, (index) => drawRectangle(120 + index * 520, 146, 380, 328, "#28445C") + drawWindow(200 + index * 520, 160, 220, 300))}
    ${drawRectangle(1112, 0, 36, 760, "#000", 0.15)}${drawRectangle(1100, 0, 34, 760, "#F7F7F4")}
    ${drawRectangle(0, 0, 1200, 120, "url(#shadow)")}${drawRectangle(0, 720, 1200, 70, "#A5A198")}
    ${drawRectangle(0, 790, 1200, 110, "#4B3626")}
    ${drawShrub(130, 790, 135)}${drawShrub(570, 810, 110)}${drawShrub(950, 795, 130)}`,
  deck: (isDirty) => `
    ${drawRectangle(0, 0, 1200, 330, "url(#sky)")}${drawRectangle(0, 300, 1200, 160, "#6FA04E")}
    ${repeatShape(5, (index) => drawShrub(40 + index * 280, 220 + (index % 2) * 35, 175 - (index % 2) * 45))}
    ${drawRectangle(0, 450, 1200, 450, "#CE9559")}
    ${repeatShape(25, (index) => `<path d="M${index * 50} 450h50L${index * 110 - 610} 900h-110Z" fill="#7A4620" fill-opacity="${((index * 7) % 5) / 16}" stroke="#4E2F16" stroke-width="3"/>`)}
    ${repeatShape(24, (index) => drawRectangle(12 + index * 51, 220, index % 6 ? 14 : 32, 232, isDirty ? "#7B7259" : "#C08850"))}
    ${drawRectangle(0, 198, 1200, 30, isDirty ? "#857B61" : "#D9A468")}
    ${isDirty ? drawGrime("M0 450H1200V900H0Z") : ""}${drawRectangle(0, 450, 1200, 50, "url(#shadow)")}
    <path d="M960 500h140l-20 130h-100Z" fill="#34495A"/>${drawShrub(1030, 455, 92)}`,
  storefront: (isDirty) => `
    ${drawRectangle(0, 0, 1200, 520, "#C9B8A6")}
    ${repeatShape(320, (index) => drawRectangle((index % 16) * 80 - ((index >> 4) % 2) * 40, (index >> 4) * 26, 76, 22, ["#A1503A", "#B05E44", "#934733"][((index * index) % 7) % 3]))}
    ${drawWindow(110, 170, 290, 250)}${drawWindow(800, 170, 290, 250)}
    ${drawRectangle(490, 140, 220, 380, "#1F3140")}${drawRectangle(514, 166, 172, 290, "url(#glass)")}
    ${drawRectangle(668, 310, 9, 80, "#E3C77B")}${drawRectangle(60, 130, 1080, 80, "url(#shadow)")}
    ${repeatShape(18, (index) => `<path d="M${60 + index * 60} 30h60v100a30 22 0 0 1-60 0Z" fill="${index % 2 ? "#F5F1E6" : "#1F5B4B"}"/>`)}
    ${drawRectangle(0, 520, 1200, 380, "#DDD8CD")}${isDirty ? drawGrime("M0 520H1200V900H0Z") : ""}
    ${drawLines(`M0 610H1200M0 745H1200${repeatShape(7, (index) => `M${index * 200} 520L${index * 330 - 390} 900`)}`, "#4A473F", 3, 0.5)}
    ${drawRectangle(0, 520, 1200, 40, "url(#shadow)")}
    ${repeatShape(2, (index) => drawRectangle(404 + index * 322, 480, 70, 76, "#2E3338") + drawShrub(439 + index * 322, 450, 54))}`,
};

export const SCENE_NAMES = Object.keys(SCENES);

/** The SVG elements of a photo. `role` is "before" or "after". */
export const drawScene = (sceneName, role) => `
  ${DEFINITIONS}${SCENES[sceneName](role === "before")}
  <rect width="1200" height="900" opacity="0.22" filter="url(#grain)"/>
  ${drawRectangle(0, 0, 1200, 900, "url(#vignette)")}`;
