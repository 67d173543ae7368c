import { useNavigation } from "@react-navigation/native";
import { showActionSheet, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import contactApi from "../../contact/api/contactApi.js";
import messageApi from "../api/messageApi.js";
import { MESSAGE_TYPES } from "../constants.js";

/** Returns the function that offers the texts for `job`, which has `clientName` and `clientPhone`. */
const useJobMessageMenu = (job) => {
  const navigation = useNavigation();

  return useAction(async (services) => {
    const texts = await messageApi.getTexts(services, [job]);
    const openTextMessage = (text) => contactApi.openTextMessage(services, job.clientPhone, text);
    const messageActions = Object.entries(MESSAGE_TYPES)
      .filter(([, { statuses }]) => statuses.includes(job.status))
      .map(([type, { label, icon }]) => ({
        label,
        icon,
        subtitle: texts[type],
        onPress: () => openTextMessage(texts[type]),
      }));
    await showActionSheet({
      title: `Text ${job.clientName}`,
      actions: [
        ...messageActions,
        { label: "Write your own", icon: "chatbubble", onPress: () => openTextMessage("") },
        {
          label: "Edit these texts",
          icon: "create",
          onPress: () => navigation.navigate(ROUTES.MESSAGE_TEMPLATES),
        },
      ],
    });
  }).run;
};

export default useJobMessageMenu;
