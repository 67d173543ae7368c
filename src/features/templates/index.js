export const TemplateField = () => null; // PENDING
