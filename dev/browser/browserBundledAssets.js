// PENDING
const browserBundledAssets = {};

export default browserBundledAssets;
