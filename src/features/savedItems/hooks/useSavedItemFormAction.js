import { openOverlay, useAction } from "../../../components/index.js";
import { ensurePro } from "../../plan/index.js";
import SavedItemFormSheet from "../components/SavedItemFormSheet.js";

/** `run(item?)` opens the item form. On the free plan, the upgrade sheet opens first. */
const useSavedItemFormAction = () =>
  useAction(async (services, item) => {
    const isPro = await ensurePro(services, "savedItems");
    if (isPro) await openOverlay((close) => <SavedItemFormSheet item={item} onClose={close} />);
  });

export default useSavedItemFormAction;
