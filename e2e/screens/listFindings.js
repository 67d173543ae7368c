import { AxeBuilder } from "@axe-core/playwright";
import { MIN_TOUCH_SIZE } from "../../src/assets/theme/metrics.js";

const FAILING_IMPACTS = ["serious", "critical"];
// A schedule block's size shows its time, and seven day columns share the screen's width.
const SCHEDULE_LABEL_PATTERN = /^New job on |^\w+day, \w+ \d+$|, \w{3} \d+, \d+:\d\d/;

const listAxeFindings = async (page) => {
  // Sending axe's source takes longer than running it, so a page receives it only once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode opens a second page for each run, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    // Its sandbox forbids scripts, so axe cannot run inside it.
    .exclude('iframe[title="PDF preview"]')
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
};

// Runs in the page.
const listLayoutFindings = ({ minTouchSize, exemptLabelPattern }) => {
  const findings = [];
  const isExposed = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement));

  const controlSelector =
    "input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  for (const control of [...document.querySelectorAll(controlSelector)].filter(isExposed)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    const label = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < minTouchSize && !exemptLabelPattern.test(label)) {
      findings.push(`touch-target: "${label}" is ${width}x${height} px`);
    }
  }

  for (const text of [...document.querySelectorAll("[dir=auto]:not(input)")].filter(isExposed)) {
    const { left, right } = text.getBoundingClientRect();
    const parentBox = text.parentElement.getBoundingClientRect();
    const isOffScreen = (left < 0 || right > innerWidth) && !isInHorizontalScroller(text);
    if (isOffScreen || left < parentBox.left - 1 || right > parentBox.right + 1) {
      findings.push(`horizontal-overflow: "${text.textContent}"`);
    }
  }
  return findings;
};

/** Resolves to a description of each accessibility or layout defect on the page. */
const listFindings = async (page) => [
  ...(await listAxeFindings(page)),
  ...(await page.evaluate(listLayoutFindings, {
    minTouchSize: MIN_TOUCH_SIZE,
    exemptLabelPattern: SCHEDULE_LABEL_PATTERN,
  })),
];

export default listFindings;
