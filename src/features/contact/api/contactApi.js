import { AppError } from "../../../helpers/errors.js";
import { readProfile } from "../../profile/api/profileRows.js";
import {
  buildCallUrl,
  buildDirectionsUrl,
  buildEmailUrl,
  buildTextMessageUrl,
} from "../lib/contactUrls.js";

const openExternalApp = async ({ linking }, url, userMessage) => {
  try {
    await linking.openUrl(url);
  } catch (cause) {
    const [scheme] = url.split(":");
    throw new AppError("NO_URL_HANDLER", `No installed app handles scheme (${scheme})`, {
      userMessage,
      cause,
    });
  }
};

const readCountryCode = async ({ database }) => (await readProfile(database)).countryCode;

/** Each method hands over to another app, where the user still has to call or send. */
const contactApi = {
  openCall: async (services, phone) =>
    openExternalApp(
      services,
      buildCallUrl(phone, await readCountryCode(services)),
      `No call was started. The number is ${phone}.`,
    ),

  openTextMessage: async (services, phone, body) =>
    openExternalApp(
      services,
      buildTextMessageUrl(services.platform, phone, body, await readCountryCode(services)),
      `This phone has no app for texts. The number is ${phone}.`,
    ),

  /** `message` is `{ subject?, body? }`. */
  openEmail: (services, email, message) =>
    openExternalApp(
      services,
      buildEmailUrl(email, message),
      `This phone has no mail app set up. The address is ${email}.`,
    ),

  /** Opens `message`, `{ subject, body }`, as a text (`channel` "phone") or an email ("email"). */
  openMessage: async (services, client, channel, message) => {
    if (!client[channel]) {
      throw new AppError("MISSING_CONTACT", `The client has no value for channel (${channel})`, {
        userMessage: "Add a phone number or email to this client first.",
      });
    }
    if (channel === "email") await contactApi.openEmail(services, client.email, message);
    else await contactApi.openTextMessage(services, client.phone, message.body);
  },

  openDirections: (services, address) =>
    openExternalApp(
      services,
      buildDirectionsUrl(services.platform, address),
      "This phone has no maps app. Install one to get directions.",
    ),
};

export default contactApi;
