import ROUTES from "../../src/routes/routeNames.js";

const TAB_ROUTES = [ROUTES.TODAY, ROUTES.SCHEDULE, ROUTES.MONEY, ROUTES.INSIGHTS, ROUTES.MORE];
const IDLE_FRAME_COUNT = 4;

/** Resolves once nothing is loading and the DOM has stopped changing. */
export const waitUntilIdle = (page) =>
  page.evaluate(async (idleFrameCount) => {
    const { database } = await window.doneslip.getServices();
    const isLoading = () =>
      document.querySelector("[aria-label=Loading]") ||
      document.querySelector("iframe")?.contentDocument.readyState === "loading" ||
      [...document.images].some((image) => !image.complete && image.y < innerHeight);
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount++ < idleFrameCount) {
      await database.getAll("SELECT 1");
      await new Promise(requestAnimationFrame);
      if (isLoading()) frameCount = 0;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);

export const hasOverlay = async (page) => (await page.getByRole("dialog").count()) > 0;

/** Makes the state's route the only mounted one, then runs its steps. */
export const openState = async (app, [name, params, ...steps]) => {
  const routes = TAB_ROUTES.includes(name)
    ? [{ name: ROUTES.TABS, params: { screen: name, params } }]
    : [{ name, params }];
  const resetNavigation = async () => {
    await app.page.evaluate((state) => window.doneslip.navigationRef.reset(state), { routes });
    await waitUntilIdle(app.page);
  };
  if (await hasOverlay(app.page)) await app.pressBackButton();
  await resetNavigation();
  // An edited form blocks the reset with its discard dialog.
  if (await hasOverlay(app.page)) {
    await app.reload();
    await resetNavigation();
  }
  for (const step of steps) {
    await (typeof step === "function" ? step(app) : app.tap(step));
    await waitUntilIdle(app.page);
  }
};
