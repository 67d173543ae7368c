// The child process of processKill.test.js: node runUntilKilled.js <JSON of the arguments>
// It kills itself before the storage operation `killIndex`, or prints the names of all operations.
import { openStorage } from "../../src/database/openStorage.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import backupDirectoryApi from "../../src/features/backup/api/backupDirectoryApi.js";
import closeoutApi from "../../src/features/closeout/api/closeoutApi.js";
import createNodeServices from "../node/createNodeServices.js";
import { FULL_CLOSEOUT } from "./closeoutFixtures.js";
import interceptMethods from "./interceptMethods.js";
import { recordTestPayment } from "./invoiceFixtures.js";

const { directory, actionName, killIndex, now, invoiceId, jobId, backupUri } = JSON.parse(
  process.argv[2],
);

const ACTIONS = {
  payment: (services) => recordTestPayment(services, invoiceId, 90_000, { overpayment: "tip" }),
  closeout: (services) => closeoutApi.saveCloseout(services, jobId, FULL_CLOSEOUT),
  backup: async (services) =>
    backupDirectoryApi.createDirectoryBackup(
      services,
      await services.externalStorage.pickDirectory(),
    ),
  restore: async (services) =>
    backupApi.restoreBackup(services, await backupApi.openBackup(services, backupUri)),
};

const operationNames = [];
// A migration is the launch itself.
let isCounting = actionName === "migration";
let idCount = 0;

const deviceServices = createNodeServices(directory);
deviceServices.crypto.createId = () => `child-${idCount++}`;
deviceServices.clock.getNow = () => now;
for (const serviceName of ["sqlite", "fileStore", "externalStorage"]) {
  deviceServices[serviceName] = interceptMethods(deviceServices[serviceName], (name) => {
    if (isCounting && operationNames.push(name) - 1 === killIndex)
      process.kill(process.pid, "SIGKILL");
  });
}

const services = await openStorage(deviceServices);
isCounting = true;
await ACTIONS[actionName]?.(services);
// One more operation, so that a kill can also follow the last commit, before any checkpoint.
await services.database.getValue("SELECT 1");
process.stdout.write(JSON.stringify(operationNames));
