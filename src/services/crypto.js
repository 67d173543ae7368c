import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

const crypto = {
  createId: () => randomUUID(),
  computeDigest: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};

export default crypto;
