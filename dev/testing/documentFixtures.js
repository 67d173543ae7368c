import documentApi from "../../src/features/documents/api/documentApi.js";

/**
 * Prints a document with the fake printer. Resolves to `{ fileName, html, text, images }`, where
 * `text` is the body without tags and each image is the Buffer of a data URI.
 */
export const printTestDocument = async (services, type, id, options) => {
  const [uri] = await documentApi.createPdf(services, { type, id }, options);
  const html = new TextDecoder().decode(await services.fileStore.readBytes(uri));
  const body = html.slice(html.indexOf("<body"));
  return {
    fileName: decodeURIComponent(uri.split("/").pop()),
    html,
    text: body.replace(/(?:<[^>]*>|\s)+/g, " ").replaceAll("&#x2F;", "/"),
    images: [...body.matchAll(/base64,([^"]+)/g)].map((match) => Buffer.from(match[1], "base64")),
  };
};
