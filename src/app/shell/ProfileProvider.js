import { CurrencyProvider } from "../../components/index.js";
import { ProfileContext, useStoredProfile } from "../../features/profile/index.js";
import StorageErrorScreen from "./StorageErrorScreen.js";

const ProfileProvider = ({ children }) => {
  const { data: profile, error, refetch } = useStoredProfile();

  if (profile === undefined) {
    return error ? <StorageErrorScreen error={error} onRetry={refetch} /> : null;
  }
  return (
    <ProfileContext value={profile}>
      <CurrencyProvider currency={profile?.currency ?? "USD"}>{children}</CurrencyProvider>
    </ProfileContext>
  );
};

export default ProfileProvider;
