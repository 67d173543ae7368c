import contactApi from "./contactApi.js";

const captureUrl = async (platform, methodName, ...args) => {
  const openUrl = jest.fn();
  await contactApi[methodName]({ platform, linking: { openUrl } }, ...args);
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
])("calls %j", async (phone, expectedUrl) => {
  expect(await captureUrl("ios", "openCall", phone)).toBe(expectedUrl);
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
