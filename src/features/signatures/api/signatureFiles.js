import { parseInput } from "../../../helpers/validation.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { signatureSchema } from "../lib/signatureSchema.js";
import { buildSignatureSvg, parseSignatureSvg } from "../lib/signatureSvg.js";

/**
 * Validates `input`, `{ signerName, strokes }`, and stores its SVG file. Then runs
 * `writeRows(transaction, { signatureFile, signerName, signedAt })` in a transaction.
 */
export const storeSignature = async (services, input, writeRows) => {
  const { clock, database, fileStore, mediaStore } = services;
  const { signerName, strokes } = parseInput(signatureSchema, input);
  const uri = await createTemporaryUri(services, "signature.svg");
  await fileStore.writeBytes(uri, new TextEncoder().encode(buildSignatureSvg(strokes)));
  await mediaStore.storeFiles([uri], ([signatureFile]) =>
    database.runTransaction((transaction) =>
      writeRows(transaction, { signatureFile, signerName, signedAt: clock.getNow() }),
    ),
  );
};

/** Resolves to `{ viewBox, pathData }`, or to null for a missing or damaged file. */
export const readSignature = ({ fileStore, mediaStore }, signatureFile) =>
  // The commit that removes a signature starts both this read and the file's deletion.
  mediaStore.suspendCleanup(async () => {
    const uri = mediaStore.getUri(signatureFile);
    if ((await fileStore.getFileSize(uri)) === null) return null;
    return parseSignatureSvg(new TextDecoder().decode(await fileStore.readBytes(uri)));
  });
