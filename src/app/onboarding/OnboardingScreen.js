import { Screen } from "../../components/index.js";

// PENDING
const OnboardingScreen = () => <Screen title="Onboarding" />;

export default OnboardingScreen;
