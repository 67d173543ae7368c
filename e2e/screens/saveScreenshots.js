import { hasOverlay, waitUntilIdle } from "./stateNavigation.js";

const MAX_HEIGHT = 2000;

// Runs in the page.
const listScrollPositions = () =>
  [...document.querySelectorAll("div:not([aria-hidden=true] *)")]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => ({ element, scrollTop: element.scrollTop }));

/** Saves the viewport and, when its content scrolls, a taller capture with the suffix "-tall". */
const saveScreenshots = async (page, basePath) => {
  await page.screenshot({ path: `${basePath}.png`, animations: "disabled" });
  // An open sheet does not follow a change of the viewport.
  if (await hasOverlay(page)) return;
  const viewport = page.viewportSize();
  const positionsHandle = await page.evaluateHandle(listScrollPositions);
  const scrollDistance = await positionsHandle.evaluate((positions) =>
    Math.max(...positions.map(({ element }) => element.scrollHeight - element.clientHeight)),
  );
  if (scrollDistance <= 1) return;
  const height = Math.min(viewport.height + scrollDistance, MAX_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitUntilIdle(page);
  await page.screenshot({ path: `${basePath}-tall.png`, animations: "disabled" });
  await page.setViewportSize(viewport);
  await waitUntilIdle(page);
  await positionsHandle.evaluate((positions) => {
    for (const { element, scrollTop } of positions) element.scrollTop = scrollTop;
  });
};

export default saveScreenshots;
