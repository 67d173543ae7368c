import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { readSignature } from "../api/signatureFiles.js";

const useSignature = (signatureFile) =>
  useDatabaseQuery(["signature", signatureFile], (services) =>
    readSignature(services, signatureFile),
  );

export default useSignature;
