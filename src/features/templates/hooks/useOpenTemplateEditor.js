import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { ensurePro } from "../../plan/index.js";

/** Returns `openEditor(routeParams)`. It offers Pro first, so nobody types what cannot be saved. */
const useOpenTemplateEditor = () => {
  const navigation = useNavigation();
  return useAction(async (services, routeParams) => {
    if (await ensurePro(services, "templates")) {
      navigation.navigate(ROUTES.TEMPLATE_EDITOR, routeParams);
    }
  }).run;
};

export default useOpenTemplateEditor;
