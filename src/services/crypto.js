import { randomUUID } from "expo-crypto";

const crypto = { createId: () => randomUUID() };

export default crypto;
