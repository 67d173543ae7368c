import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../../components/index.js";
import ROUTES from "../../../navigators/routeNames.js";
import { readIsPro } from "../../plan/api/quotas.js";
import { showUpgradeSheet } from "../../plan/index.js";

/** Returns `openEditor(routeParams)`. It offers Pro first, so nobody types what cannot be saved. */
const useOpenTemplateEditor = () => {
  const navigation = useNavigation();
  return useAction(async (services, routeParams) => {
    if ((await readIsPro(services, services.database)) || (await showUpgradeSheet("templates"))) {
      navigation.navigate(ROUTES.TEMPLATE_EDITOR, routeParams);
    }
  }).run;
};

export default useOpenTemplateEditor;
