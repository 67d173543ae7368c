// PENDING
const nodeBundledAssets = {};

export default nodeBundledAssets;
