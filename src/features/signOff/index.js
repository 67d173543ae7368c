export { default as signOffApi } from "./api/signOffApi.js";
export { default as JobSignOffSection } from "./components/JobSignOffSection.js";
export { default as ProofReview } from "./components/ProofReview.js";
export {
  useDefaultSignerName,
  useOutdatedSignOff,
  useShownProof,
  useSignOffs,
} from "./hooks/useSignOffs.js";
export { hasShownContent } from "./lib/signedContent.js";
