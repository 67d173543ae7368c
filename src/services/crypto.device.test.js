import "../../dev/testing/device/nativeModules.js";
import { createHash } from "node:crypto";
import crypto from "./crypto.js";

test("createId returns a UUID synchronously", () => {
  expect(crypto.createId()).toMatch(/^[\da-f-]{36}$/);
});

test("computeDigest resolves to the SHA-256 of only the bytes that a subarray covers", async () => {
  const expectedDigest = createHash("sha256").update(Uint8Array.of(2, 3)).digest();
  expect(await crypto.computeDigest(Uint8Array.of(1, 2, 3, 4).subarray(1, 3))).toEqual(
    Uint8Array.from(expectedDigest),
  );
});
