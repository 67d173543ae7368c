/** The cache directory that each launch, and Delete all data, deletes. */
const getTemporaryDirectoryUri = ({ fileStore }) => `${fileStore.cacheDirectoryUri}temporary/`;

export default getTemporaryDirectoryUri;
