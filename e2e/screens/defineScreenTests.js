import ROUTES from "../../src/navigators/routeNames.js";
import { expect, test } from "../support/test.js";
import SCENARIOS from "./catalog.js";
import listFindings from "./listFindings.js";
import { applyVariant, closeState, openState } from "./stateNavigation.js";

const SCENARIO_TIMEOUT_MS = 900_000;

export const VARIANTS = {
  "390-light": { width: 390, height: 844, colorScheme: "light" },
  "390-dark": { width: 390, height: 844, colorScheme: "dark" },
  "320-light": { width: 320, height: 568, colorScheme: "light" },
  "320-dark": { width: 320, height: 568, colorScheme: "dark" },
};

/**
 * Defines a test for each scenario. It checks, in each of `variantNames`, the states whose
 * "scenario-state" name matches `namePattern`, and then awaits `onChecked(page, name, variantName)`.
 */
export const defineScreenTests = ({ variantNames, namePattern = /./, onChecked }) => {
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

    test(`the "${scenarioName}" states have no accessibility or layout finding`, async ({
      app,
      page,
    }) => {
      test.setTimeout(SCENARIO_TIMEOUT_MS);
      let previousState = [];
      for (const [name, state] of listSelectedStates(await arrange(app))) {
        await test.step(name, async () => {
          await closeState(app, previousState);
          previousState = state;
          await applyVariant(page, VARIANTS[variantNames[0]]);
          await openState(app, state);
          for (const variantName of variantNames) {
            await applyVariant(page, VARIANTS[variantName]);
            expect.soft(await listFindings(page), `${name} at ${variantName}`).toEqual([]);
            await onChecked?.(page, name, variantName);
          }
        });
      }
    });
  }
};
