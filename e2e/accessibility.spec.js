import defineScreenTests from "./screens/defineScreenTests.js";

defineScreenTests({ colorSchemesByWidth: { 390: ["light"], 320: ["dark"] } });
