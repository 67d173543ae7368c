import fc from "fast-check";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { buildMatchKeys, findBestMatch } from "../lib/clientMatching.js";
import clientApi from "./clientApi.js";
import { readMatchCandidates } from "./clientMatches.js";

const clientArbitrary = fc.record({
  name: fc.constantFrom(
    "Amy Chen",
    "Chen, Amy",
    "Chen Amy",
    "Bo Li-Chen",
    "Zoë O'Neil",
    "Al ONeil",
    "李明",
    "???",
  ),
  phone: fc.constantFrom(
    null,
    "(555) 010-0142",
    "+1 555 010 0142",
    "010-0142 x12",
    "555-0199 / 010-0142",
    "555-0199 9am-5pm",
    "12345",
  ),
  email: fc.constantFrom(null, "a.b@example.com", "A.B@Example.com"),
  address: fc.constantFrom(null, "12 Elm St", "12 Elm Street, Fairview"),
  notes: fc.constantFrom(null, "Other phone: 555-0199", "Other email: a.b@example.com"),
});

test("the candidates include every saved client that matches, and no unrelated one", async () => {
  const services = await createTestServices();
  await clientApi.createClient(services, {
    name: "Kim Stone",
    phone: "555-010-7777",
    address: "12 Elm St",
  });
  const id = await clientApi.createClient(services, { name: "Amy Chen" });

  const property = fc.asyncProperty(clientArbitrary, clientArbitrary, async (saved, typed) => {
    const keys = buildMatchKeys(typed, "US");
    fc.pre(findBestMatch(keys, [{ keys: buildMatchKeys(saved, "US") }], "US") !== null);
    await clientApi.updateClient(services, id, saved);
    expect(await readMatchCandidates(services.database, [keys])).toMatchObject([{ id }]);
  });
  await fc.assert(property, { numRuns: 300 });
});
