import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** The device services plus `database` and `mediaStore`. */
export const useServices = () => useContext(ServicesContext);
