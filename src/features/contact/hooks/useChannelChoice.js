import { useNavigation } from "@react-navigation/native";
import { confirmAction, showActionSheet } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";

const CHANNELS = [
  { channel: "phone", label: "Text message", icon: "chatbubble" },
  { channel: "email", label: "Email", icon: "mail" },
];

/**
 * Returns `chooseChannel()`, which resolves to the `channel` of contactApi.openMessage, or to null.
 * It asks only when the client has both. `noun` names the message: "reminder".
 */
const useChannelChoice = (client, noun) => {
  const navigation = useNavigation();

  return async () => {
    const channels = CHANNELS.filter(({ channel }) => client[channel]);
    if (channels.length === 1) return channels[0].channel;
    if (channels.length > 1) {
      return showActionSheet({
        title: `Send ${noun}`,
        subtitle: "You can edit it before sending.",
        actions: channels.map(({ channel, ...action }) => ({
          ...action,
          subtitle: client[channel],
          onPress: () => channel,
        })),
      });
    }
    const isConfirmed = await confirmAction({
      title: "No phone or email",
      message: `Add a phone number or email for ${client.name} to send a ${noun}.`,
      confirmLabel: "Edit client",
    });
    if (isConfirmed) navigation.navigate(ROUTES.CLIENT_FORM, { clientId: client.id });
    return null;
  };
};

export default useChannelChoice;
