import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const IDLE_TIMEOUT_MS = 500;

/** Mounts `children` once the screen that is rendered before it has loaded and been drawn. */
const AfterFirstScreen = ({ children }) => {
  const queryClient = useQueryClient();
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const queries = queryClient.getQueryCache().findAll({ fetchStatus: "fetching" });
    Promise.allSettled(queries.map(({ promise }) => promise)).then(() =>
      requestAnimationFrame(() =>
        requestIdleCallback(() => setIsDrawn(true), { timeout: IDLE_TIMEOUT_MS }),
      ),
    );
  }, [queryClient]);
  return isDrawn ? children : null;
};

export default AfterFirstScreen;
