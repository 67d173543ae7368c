/** Adds a line in the invoice or estimate editor. The values are typed text. */
const addDocumentLine = async (app, { description, unitPrice, quantity }) => {
  await app.tap("Add line");
  await app.fill("Description", description);
  await app.fill("Unit price", unitPrice);
  if (quantity) await app.fill("Quantity", quantity);
  await app.tap("Save line");
};

export default addDocumentLine;
