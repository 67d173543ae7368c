import { CurrencyProvider } from "../../components/index.js";
import { useDatabaseQuery } from "../../database/hooks/useDatabaseQuery.js";
import { profileApi, ProfileContext } from "../../features/profile/index.js";
import StorageErrorScreen from "./StorageErrorScreen.js";

const ProfileProvider = ({ children }) => {
  const { data: profile, error, refetch } = useDatabaseQuery(["profile"], profileApi.getProfile);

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
