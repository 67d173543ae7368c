import { expect, test } from "@playwright/test";

for (const [headers, expectedStatus] of [
  [{}, 200],
  [{ origin: "http://localhost:8081" }, 200],
  [{ origin: "https://example.com" }, 403],
  [{ host: "example.com:8081" }, 403],
]) {
  test(`POST /print with headers ${JSON.stringify(headers)} returns ${expectedStatus}`, async ({
    request,
  }) => {
    const url = `${process.env.APP_URL}/print?width=612&height=792`;
    const response = await request.post(url, { headers, data: "<p>Invoice</p>" });
    expect(response.status()).toBe(expectedStatus);
  });
}
