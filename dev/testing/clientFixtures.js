import clientApi from "../../src/features/clients/api/clientApi.js";

export const TEST_CLIENT = {
  name: "Maple Court Rentals",
  phone: "(555) 010-0142",
  email: "office@maplecourt.example",
  address: "418 Maple Ct, Oakland, CA 94607",
};

/** Resolves to the new client's id. */
export const createTestClient = (services, overrides) =>
  clientApi.createClient(services, { ...TEST_CLIENT, ...overrides });

/** createTestClient through the AppDriver of an end-to-end test. */
export const createAppClient = (app, overrides) =>
  app.callApi("clientApi.createClient", { ...TEST_CLIENT, ...overrides });
