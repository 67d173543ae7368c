import { createContext, useContext } from "react";

export const AppCoveredContext = createContext(false);

/** True while the lock screen covers the app. */
export const useIsAppCovered = () => useContext(AppCoveredContext);
