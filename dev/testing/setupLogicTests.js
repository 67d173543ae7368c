import fc from "fast-check";
import { TEST_TIME_ZONE } from "./testData.js";

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270107) });

setTimeZone(TEST_TIME_ZONE);
afterEach(() => setTimeZone(TEST_TIME_ZONE));
