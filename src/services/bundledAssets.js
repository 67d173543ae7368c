// PENDING
const bundledAssets = {};

export default bundledAssets;
