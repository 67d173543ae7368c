import ROUTES from "../../src/routes/routeNames.js";
import { expect, test } from "../support/test.js";
import SCENARIOS from "./catalog.js";
import listFindings from "./listFindings.js";
import { openState, waitUntilIdle } from "./stateNavigation.js";

const SCENARIO_TIMEOUT_MS = 600_000;
const HEIGHTS_BY_WIDTH = { 390: 844, 320: 568 };
const OVERLAY_NAME_PATTERN = /-(sheet|dialog|menu)$/;

const checkState = async (app, { name, width, colorSchemes, onChecked }) => {
  const { page } = app;
  if (OVERLAY_NAME_PATTERN.test(name)) {
    await expect(page.getByRole("dialog").getByRole("heading").first()).toBeInViewport();
  }
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    const captureName = `${width}-${colorScheme}/${name}`;
    expect.soft(await listFindings(page), captureName).toEqual([]);
    await onChecked?.(page, captureName);
  }
};

/**
 * Defines a test for each scenario at each width. It checks the states whose "scenario-state" name
 * matches `namePattern`, and awaits `onChecked(page, captureName)` after each check.
 */
const defineScreenTests = ({ colorSchemesByWidth, namePattern = /./, onChecked }) => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("every route has a state in the catalog", () => {
    const coveredRoutes = Object.values(SCENARIOS)
      .flatMap(({ listStates }) => Object.values(listStates({})))
      .map(([route]) => route);
    expect(new Set([ROUTES.TABS, ...coveredRoutes])).toEqual(new Set(Object.values(ROUTES)));
  });

  for (const [scenarioName, { arrange, listStates }] of Object.entries(SCENARIOS)) {
    const listSelectedStates = (ids = {}) =>
      Object.entries(listStates(ids))
        .map(([stateName, state]) => [`${scenarioName}-${stateName}`, state])
        .filter(([name]) => namePattern.test(name));
    if (listSelectedStates().length === 0) continue;

    for (const [width, colorSchemes] of Object.entries(colorSchemesByWidth)) {
      test(`"${scenarioName}" states are accessible and fit ${width} px`, async ({ app, page }) => {
        test.setTimeout(SCENARIO_TIMEOUT_MS);
        await page.setViewportSize({ width: Number(width), height: HEIGHTS_BY_WIDTH[width] });
        for (const [name, state] of listSelectedStates(await arrange(app))) {
          await test.step(name, async () => {
            await openState(app, state);
            await checkState(app, { name, width, colorSchemes, onChecked });
          });
        }
      });
    }
  }
};

export default defineScreenTests;
