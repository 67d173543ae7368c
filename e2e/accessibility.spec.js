import { defineScreenTests } from "./screens/defineScreenTests.js";

defineScreenTests({ variantNames: ["390-light", "320-dark"] });
