export const ClientField = () => null; // PENDING
