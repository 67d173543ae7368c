import { applyVariant, waitUntilIdle } from "./stateNavigation.js";

const MAX_HEIGHT = 2000;

// Runs in the page.
const listScrollPositions = () =>
  [...document.querySelectorAll("div:not([aria-hidden=true] *)")]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => ({ element, scrollTop: element.scrollTop }));

/** Saves the viewport and, when its content scrolls, a taller capture with the suffix "-tall". */
const saveScreenshots = async (page, variant, basePath) => {
  await waitUntilIdle(page);
  await page.screenshot({ path: `${basePath}.png`, animations: "disabled" });
  const positionsHandle = await page.evaluateHandle(listScrollPositions);
  const scrollDistance = await positionsHandle.evaluate((positions) =>
    Math.max(...positions.map(({ element }) => element.scrollHeight - element.clientHeight)),
  );
  if (scrollDistance <= 1) return;
  const height = Math.min(variant.height + scrollDistance, MAX_HEIGHT);
  await applyVariant(page, { ...variant, height });
  await page.screenshot({ path: `${basePath}-tall.png`, animations: "disabled" });
  await applyVariant(page, variant);
  await positionsHandle.evaluate((positions) => {
    for (const { element, scrollTop } of positions) element.scrollTop = scrollTop;
  });
};

export default saveScreenshots;
