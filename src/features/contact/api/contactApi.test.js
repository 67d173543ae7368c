import { createTestServices } from "../../../../dev/testing/testServices.js";
import profileApi from "../../profile/api/profileApi.js";
import { buildCallUrl } from "../lib/contactUrls.js";
import contactApi from "./contactApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const captureUrl = async (platform, methodName, ...args) => {
  const openUrl = jest.fn();
  await contactApi[methodName]({ ...services, platform, linking: { openUrl } }, ...args);
  return openUrl.mock.calls[0][0];
};

test.each([
  ["(555) 010-0142", "tel:5550100142"],
  ["\u202a+1 (555) 010\u20110142\u202c", "tel:+15550100142"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["030/1234567", "tel:0301234567"],
  ["555-010-0142 ext. 12", "tel:5550100142,12"],
  ["Unit 4: 555-010-0142 / 555-010-0199", "tel:5550100142"],
  ["1-800-555-MAID", "tel:18005556243"],
  ["Apt 4 555-010-0142", "tel:5550100142"],
  ["555 010 0142 555 010 0199", "tel:5550100142"],
  ["555-0103 / 415-555-0104", "tel:5550103"],
  ["555-0103/555-0104", "tel:5550103"],
  ["555-0103 (ext 2) office", "tel:5550103,2"],
  ["020 7946 0000", "tel:02079460000"],
  ["+999 12 34 56 78", "tel:+99912345678"],
  ["311", "tel:311"],
])("calls %j", (phone, expectedUrl) => {
  expect(buildCallUrl(phone, "US")).toBe(expectedUrl);
});

test.each([
  ["US", "555-555-0155", "5555550155"],
  ["US", "(555) 555-0155", "5555550155"],
  ["US", "555 555 0155", "5555550155"],
  ["US", "555-0155", "5550155"],
  ["GB", "020 7946 0000", "02079460000"],
  ["AU", "0491 570 156", "0491570156"],
  ["DE", "030 5550141", "0305550141"],
  ["FR", "06 39 98 12 34", "0639981234"],
  ["ZZ", "+49 30 5550141", "+49305550141"],
])("in %s, dials no digit of a remark after %j", (countryCode, number, expectedDigits) => {
  const remarks = [" 9am-5pm", " - 2nd floor", ", 2nd floor", " 9-5pm", " 9 to 5", " 10:30 only"];
  for (const remark of [...remarks, " (after 5)", " 9-17 Uhr", " 2. OG", " home"]) {
    expect(buildCallUrl(number + remark, countryCode)).toBe(`tel:${expectedDigits}`);
  }
});

test("restores the trunk prefix of the business's country", async () => {
  await profileApi.updateProfile(services, { countryCode: "GB" });
  expect(await captureUrl("ios", "openCall", "2079460000")).toBe("tel:02079460000");
});

test.each([
  ["ios", "sms:5550100142&body=A%26B%20100%25%3F", "maps://?daddr="],
  ["android", "sms:5550100142?body=A%26B%20100%25%3F", "geo:0,0?q="],
])("encodes texts and addresses for %s", async (platform, expectedTextUrl, expectedMapsPrefix) => {
  expect(await captureUrl(platform, "openTextMessage", "555-010-0142 x2", "A&B 100%?")).toBe(
    expectedTextUrl,
  );
  expect(await captureUrl(platform, "openDirections", "1 Elm #4 (rear)\nLodi")).toBe(
    `${expectedMapsPrefix}1%20Elm%20%234%20%28rear%29%2C%20Lodi`,
  );
});

test("an email address cannot add a header", async () => {
  expect(
    await captureUrl("ios", "openEmail", "a?bcc=b@example.com", { subject: "A&B", body: "1\n2" }),
  ).toBe("mailto:a%3Fbcc%3Db@example.com?subject=A%26B&body=1%0D%0A2");
});

test("explains when no app handles the URL", async () => {
  const linking = { openUrl: () => Promise.reject(new Error("No Activity found")) };
  await expect(contactApi.openEmail({ linking }, "ana@example.com")).rejects.toMatchObject({
    userMessage: "This phone has no mail app set up. The address is ana@example.com.",
  });
});
