import { createTestBusiness } from "../../../../dev/testing/businessFixtures.js";
import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  generateJobsOn,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import rebookApi from "../../retention/api/rebookApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import clientMergeApi from "./clientMergeApi.js";
import clientOverviewApi from "./clientOverviewApi.js";

test("moves every record, and changes nothing else in them", async () => {
  const services = await createTestServices({ profile: null });
  const { clientId: sourceId } = await createTestBusiness(services);
  const targetId = await clientApi.createClient(services, { name: "Ana Ruiz" });
  const { clients, ...previousTables } = await readAllTables(services);
  const listClients = () => clientOverviewApi.listClients(services, { limit: 2 });
  const { id, name, ...overview } = (await listClients()).find((client) => client.id === sourceId);

  await clientMergeApi.mergeClients(services, { sourceId, targetId });

  const tables = await readAllTables(services);
  expect(JSON.stringify(tables)).not.toContain(sourceId);
  expect(tables).toEqual({
    ...JSON.parse(JSON.stringify(previousTables).replaceAll(sourceId, targetId)),
    clients: [expect.objectContaining({ ...TEST_CLIENT, name: "Ana Ruiz" })],
  });
  expect(await listClients()).toMatchObject([overview]);
});

describe("two clients with different details", () => {
  let services;
  let ids;
  beforeEach(async () => {
    services = await createTestServices({ isPro: true });
    ids = {
      targetId: await createTestClient(services, { notes: "Dog" }),
      sourceId: await createTestClient(services, {
        name: "Marcus Bell",
        phone: "555-010-0199",
        address: "9 Shore Rd",
        notes: "Dog\nGate 4421",
      }),
    };
  });

  test("keep all of them, and the target's rebook rule", async () => {
    await clientApi.setClientArchived(services, ids.targetId, true);
    await rebookApi.setInterval(
      services,
      { clientId: ids.targetId },
      { interval: 2, unit: "week" },
    );
    await rebookApi.setInterval(
      services,
      { clientId: ids.sourceId },
      { interval: 9, unit: "week" },
    );
    await clientMergeApi.mergeClients(services, ids);

    expect(await clientApi.listClients(services, { query: "marcus 0199" })).toMatchObject([
      {
        ...TEST_CLIENT,
        notes:
          "Dog\nGate 4421\nOther phone: 555-010-0199\nOther address: 9 Shore Rd\nOther name: Marcus Bell",
      },
    ]);
    expect((await readAllTables(services)).rebookRules).toMatchObject([{ interval: 2 }]);
  });

  test("keep the source's upcoming jobs at their addresses", async () => {
    const clientId = ids.sourceId;
    const createProperty = (values) =>
      propertyApi.createProperty(services, { clientId, name: "Property", ...values });
    const propertyIdsByTitle = {
      Home: null,
      Unit: await createProperty({}),
      Van: await createProperty({ kind: "vehicle" }),
      Cottage: await createProperty({ address: "1 Lake Rd" }),
    };
    for (const [title, propertyId] of Object.entries(propertyIdsByTitle)) {
      await createTestJob(services, { clientId, propertyId, title, address: null });
      await createTestRecurrence(services, { clientId, propertyId, title, address: null });
    }
    await clientMergeApi.mergeClients(services, ids);
    await generateJobsOn(services, "2027-03-01");

    const jobs = await jobApi.listClientJobs(services, { clientId: ids.targetId, limit: -1 });
    expect(new Set(jobs.map(({ title, address }) => `${title}: ${address}`))).toEqual(
      new Set(["Home: 9 Shore Rd", "Unit: 9 Shore Rd", "Van: 9 Shore Rd", "Cottage: 1 Lake Rd"]),
    );
  });

  test("stay unchanged when their notes do not fit, or when one is merged with itself", async () => {
    await clientApi.updateClient(services, ids.sourceId, { notes: "x".repeat(10_000) });
    const tables = await readAllTables(services);
    await expect(clientMergeApi.mergeClients(services, ids)).rejects.toMatchObject({
      userMessage: expect.stringContaining("10,000 characters"),
    });
    await expect(
      clientMergeApi.mergeClients(services, { ...ids, sourceId: ids.targetId }),
    ).rejects.toMatchObject({ code: "INVALID_MERGE" });
    expect(await readAllTables(services)).toEqual(tables);
  });
});
