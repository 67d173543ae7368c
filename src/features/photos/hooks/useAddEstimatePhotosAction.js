import { useAction } from "../../../components/index.js";
import { chooseImageSource } from "../../media/index.js";
import { capturePhotos } from "../components/capturePhotos.js";

/** `run()` asks for the camera or the library, and adds the photos to a saved estimate. */
const useAddEstimatePhotosAction = (estimateId) =>
  useAction(async (services) => {
    const source = await chooseImageSource("Add photos");
    if (source) await capturePhotos(services, { estimateId, role: "extra" }, source);
  });

export default useAddEstimatePhotosAction;
