import { useServices } from "../../../services/hooks/useServices.js";
import { useProfile } from "./useProfile.js";

/** The URI of the saved logo, or null. */
const useLogoUri = () => {
  const { mediaStore } = useServices();
  const logoFile = useProfile()?.logoFile;
  return logoFile ? mediaStore.getUri(logoFile) : null;
};

export default useLogoUri;
