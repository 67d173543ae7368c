import { expect } from "@playwright/test";
import { TEST_DATE, TEST_PROFILE } from "../../dev/testing/testData.js";

/** Drives the app in a Playwright page. A string name matches exactly; pass a RegExp otherwise. */
export default class AppDriver {
  constructor(page, url) {
    this.page = page;
    this.url = url;
    this.fillCount = 0;
  }

  /** Opens a new installation at `time`, a local date-time. `profile: null` stops at onboarding. */
  async launch({ profile = {}, isPro = false, time = `${TEST_DATE}T09:00` } = {}) {
    await this.page.goto(this.url);
    await this.waitUntilReady();
    await this.setTime(time);
    if (isPro) await this.setIsPro(true);
    if (!profile) return;
    await this.callApi("profileApi.createProfile", { ...TEST_PROFILE, ...profile });
    await expect(this.getByRole("tab", "Today")).toBeVisible();
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  waitUntilReady() {
    return this.page.waitForFunction(() => window.doneslip?.navigationRef.isReady());
  }

  /**
   * Precedes each step. Playwright keeps the element that a locator first resolves to, which could
   * otherwise be a control of the same name on the screen that the previous step is leaving.
   */
  waitUntilIdle() {
    return this.page.evaluate(() => window.doneslip.activityMonitor.waitUntilIdle());
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole("button", name);
  }

  getField(label) {
    return this.getByRole("textbox", label);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name, role = "button") {
    await this.waitUntilIdle();
    await this.getByRole(role, name).click();
  }

  /** Resolves to the count of taps and filled fields during `runSteps()`, however they are sent. */
  async countTaps(runSteps) {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      // Not on the window, where Playwright stops the events of an attempt that it retries.
      document.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
      return state;
    });
    const previousFillCount = this.fillCount;
    await runSteps();
    return (await counter.jsonValue()).tapCount + this.fillCount - previousFillCount;
  }

  openTab(name) {
    return this.tap(new RegExp(`^${name}`), "tab");
  }

  async chooseMenuAction(name) {
    await this.tap("More actions");
    await this.tap(name);
  }

  async fill(label, text) {
    await this.waitUntilIdle();
    await this.getField(label).fill(text);
    this.fillCount++;
  }

  /** Opens the picker field named `label`. */
  openPicker(label) {
    return this.tap(new RegExp(`^${label}:`));
  }

  async selectOption(label, optionName) {
    await this.openPicker(label);
    await this.tap(optionName, "radio");
  }

  /** `value` is "YYYY-MM-DD" or "HH:mm". */
  async pickDateTime(label, value) {
    await this.openPicker(label);
    await this.page.locator("main input:is([type=date], [type=time])").fill(value);
    this.fillCount++;
    await this.tap("Done");
  }

  /** Answers the camera or picker that `openPicker` opens. `files` is as for setInputFiles. */
  async chooseFiles(files, openPicker) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), openPicker()]);
    await chooser.setFiles(files);
  }

  /** Resolves to `{ name, mimeType, bytes }` of the file that `shareFile` hands to the share sheet. */
  async captureSharedFile(shareFile) {
    const listSharedFiles = () => this.callService("shareSheet.listSharedFiles");
    const previousCount = (await listSharedFiles()).length;
    await shareFile();
    await expect.poll(listSharedFiles, { timeout: 120_000 }).toHaveLength(previousCount + 1);
    const file = (await listSharedFiles()).at(-1);
    return { ...file, bytes: await this.readFile(file.uri) };
  }

  async readFile(uri) {
    return Buffer.from(await this.callService("fileStore.readBase64", uri), "base64");
  }

  /** Resolves to the URI of a new cache file, as a picker would return. */
  async writeCacheFile(fileName, bytes) {
    const directoryUri = `${this.url}/device/cache/`;
    await this.callService("fileStore.createDirectory", directoryUri);
    await this.callService(
      "fileStore.writeBase64",
      directoryUri + fileName,
      Buffer.from(bytes).toString("base64"),
    );
    return directoryUri + fileName;
  }

  async pressBackButton() {
    await this.waitUntilIdle();
    await this.page.keyboard.press("Escape");
  }

  /** Sets the clock to a local date-time such as "2027-02-01T09:00", and resumes the app. */
  async setTime(time) {
    const instant = await this.page.evaluate((text) => new Date(text).getTime(), time);
    await this.callService("clock.setNow", instant);
    await this.callService("appState.setState", "active");
  }

  /** Waits until the tracker records, then moves the phone. */
  async driveMiles(miles) {
    await expect(this.getButton("Stop")).toBeVisible();
    await this.callService("location.driveMiles", miles);
  }

  async setIsPro(isPro) {
    await this.callService("billing.setPlan", isPro ? "lifetime" : "free");
    await this.callApi("planApi.refreshEntitlement");
  }

  async callApi(...args) {
    await this.waitUntilIdle();
    return this.page.evaluate((values) => window.doneslip.callApi(...values), args);
  }

  async callService(...args) {
    await this.waitUntilIdle();
    return this.page.evaluate((values) => window.doneslip.callService(...values), args);
  }

  queryRows(sql, params) {
    return this.callService("database.getAll", sql, params);
  }

  async navigate(...args) {
    await this.waitUntilIdle();
    await this.page.evaluate((values) => window.doneslip.navigationRef.navigate(...values), args);
  }
}
