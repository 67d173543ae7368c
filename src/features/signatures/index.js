export { default as SignatureCard } from "./components/SignatureCard.js";
export { default as SignatureScreen } from "./components/SignatureScreen.js";
