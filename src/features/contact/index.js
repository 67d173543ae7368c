export const ContactButtons = () => null; // PENDING
