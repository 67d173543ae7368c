import { Asset } from "expo-asset";
import FONT_ASSETS from "../../src/assets/theme/fontAssets.js";

const fetchDataUri = async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return `data:${blob.type};base64,${new Uint8Array(await blob.arrayBuffer()).toBase64()}`;
};

// A browser draws SVG into a canvas as an isolated image, which can load no other file.
const cloneWithInlineResources = async (element) => {
  const clone = element.cloneNode(true);
  for (const image of clone.querySelectorAll("image")) {
    image.setAttribute("href", await fetchDataUri(image.getAttribute("href")));
  }
  const style = document.createElementNS(element.namespaceURI, "style");
  const fontFamilies = new Set(
    [...clone.querySelectorAll("text")].map((text) => text.style.fontFamily),
  );
  for (const fontFamily of fontFamilies) {
    const dataUri = await fetchDataUri(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
    style.append(`@font-face { font-family: ${fontFamily}; src: url(${dataUri}); }`);
  }
  clone.append(style);
  return clone;
};

/** The browser's imageProcessor.captureSvg. The library's own web version omits images and fonts. */
const captureSvg = async (svg) => {
  const clone = await cloneWithInlineResources(document.getElementById(svg.props.id));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(clone))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(
    image.width * devicePixelRatio,
    image.height * devicePixelRatio,
  );
  canvas.getContext("2d").drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()).toBase64();
};

export default captureSvg;
