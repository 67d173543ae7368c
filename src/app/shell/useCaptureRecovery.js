import { useNavigation } from "@react-navigation/native";
import { recoverExpenseDraft } from "../../features/expenses/index.js";
import { usePendingCaptureRecovery } from "../../features/media/index.js";
import { recoverPhotoCapture, storeShots } from "../../features/photos/index.js";
import ROUTES from "../../routes/routeNames.js";

/** Saves the photos of a killed app, and returns to the record whose picker was open. */
const useCaptureRecovery = () => {
  const navigation = useNavigation();
  const recoverCapture = async (services, capture) => {
    const { expenseDraft, expenseId, jobId, estimateId } = capture.target;
    if (expenseDraft) {
      const draft = await recoverExpenseDraft(services, capture);
      navigation.navigate(ROUTES.EXPENSE_FORM, { expenseId, draft });
    } else if (capture.assets.length > 0) {
      if (jobId) navigation.navigate(ROUTES.JOB_DETAIL, { jobId });
      else navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId });
      await recoverPhotoCapture(services, capture);
    }
  };
  usePendingCaptureRecovery({
    recoverCapture,
    storeShots: (services) => storeShots(services, { isLaunch: true }),
  });
};

export default useCaptureRecovery;
