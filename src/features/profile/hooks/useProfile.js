import { createContext, useContext } from "react";

export const ProfileContext = createContext(null);

/** The current business profile. It is null only during onboarding. */
export const useProfile = () => useContext(ProfileContext);
