import { runWithProgress, showDialog, useAction } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { shareArchive } from "../../media/index.js";
import { showMileageRateSheet } from "../../trips/index.js";
import taxExportApi from "../api/taxExportApi.js";

/** Resolves to true to export now. After entering a rate, the user reviews the new totals first. */
const confirmMissingRate = async ({ year, mileage }) => {
  const choice = await showDialog({
    title: `No mileage rate for ${year}`,
    message: `Without it, the export lists your ${formatCount(mileage.tripCount, "trip")} with no deduction.`,
    choices: [
      { value: "enterRate", label: "Enter rate" },
      { value: "export", label: "Export without it", variant: "secondary" },
    ],
  });
  if (choice === "enterRate") showMileageRateSheet({ year });
  return choice === "export";
};

/** `run(summary)` creates and shares the ZIP of the summary's year. */
const useTaxExportAction = () =>
  useAction(async (services, summary) => {
    if (summary.mileage.isRateMissing && !(await confirmMissingRate(summary))) return;
    const { uri, missingReceiptCount } = await runWithProgress(
      `Exporting ${summary.year}`,
      (progress) => taxExportApi.createArchive(services, summary.year, progress),
    );
    if (missingReceiptCount > 0) {
      await showDialog({
        title: `${formatCount(missingReceiptCount, "receipt file")} couldn't be found`,
        message: "Every expense still counts, and expenses.csv marks what's missing.",
        cancelLabel: "Continue",
      });
    }
    await shareArchive(services, uri, `Tax export ${summary.year}`, {
      title: "Did you save or send the export?",
      message: "Doneslip then deletes its own copy. You can export again at any time.",
    });
  });

export default useTaxExportAction;
