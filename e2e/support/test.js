import { test as baseTest, expect } from "@playwright/test";
import AppDriver from "./AppDriver.js";

/**
 * Adds the `app` fixture. A test fails on any uncaught error, any request to another origin, and
 * any console error that it has not removed from the `consoleErrors` fixture.
 */
export const test = baseTest.extend({
  consoleErrors: async ({ page }, provideFixture) => {
    const errors = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.stack));
    await provideFixture(errors);
    expect(errors, "console errors").toEqual([]);
  },

  app: async ({ page, context, consoleErrors }, provideFixture) => {
    const appUrl = process.env.APP_URL;
    context.on("request", (request) => {
      const isLocal = /^(data|blob):/.test(request.url()) || request.url().startsWith(`${appUrl}/`);
      if (!isLocal) consoleErrors.push(`Request to another origin: ${request.url()}`);
    });
    await provideFixture(new AppDriver(page, appUrl));
  },
});

export { expect };
