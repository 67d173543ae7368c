import { confirmAction, showToast, useAction } from "../../../components/index.js";
import { formatMonth } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { shareArchive } from "../../media/index.js";
import storageApi from "../api/storageApi.js";
import { runLargeTask, showMissingFiles } from "../components/archiveDialogs.js";

/** `run(month)` saves a month of storageApi.getUsage as a ZIP, and then removes its photos. */
const useRemovePhotosAction = () =>
  useAction(async (services, { monthKey, removableCount }) => {
    const isStarted = await confirmAction({
      title: `Free up ${formatMonth(`${monthKey}-01`)}?`,
      message:
        `First you save its ${formatCount(removableCount, "photo")} from finished jobs as a ZIP, with a folder for each job. Then they leave this phone.\n\n` +
        "Each job keeps small previews, and says where its photos went. Receipts and signatures stay.",
      confirmLabel: "Save the ZIP",
    });
    if (!isStarted) return;

    const archive = await runLargeTask(services, "Making the ZIP", (taskServices, progress) =>
      storageApi.createMonthArchive(taskServices, monthKey, progress),
    );
    await showMissingFiles(archive, "All the other photos are in the ZIP.");
    const isSaved = await shareArchive(services, archive.uri, "Save your photos", {
      title: "Is the ZIP saved off this phone?",
      message: `Check that “${archive.archiveName}” has arrived. New backups won't hold these photos, so it may be your only copy.`,
      confirmLabel: "Yes, remove the photos",
      isDestructive: true,
    });
    if (isSaved)
      showToast(
        `${formatCount(await storageApi.removePhotos(services, archive), "photo")} removed`,
      );
  });

export default useRemovePhotosAction;
