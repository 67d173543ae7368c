// Lets the queries of the visible screen reach the database queue first.
const START_DELAY_MS = 250;

/**
 * Runs `reconcile(services)` at launch, on resume, and after each commit that wrote one of
 * `tables` (any table when omitted). Runs never overlap. A failure is logged, and the next run
 * retries. Returns the function that stops it.
 */
const startReconciliation = (services, reconcile, tables) => {
  let lastRun = Promise.resolve();
  let timeoutId = null;

  const startRun = () => {
    timeoutId = null;
    return reconcile(services);
  };
  const scheduleRun = (delayMs = START_DELAY_MS) => {
    timeoutId ??= setTimeout(() => {
      lastRun = lastRun.then(startRun).catch(console.error);
    }, delayMs);
  };

  scheduleRun(0);
  const unsubscribers = [
    services.appState.subscribe((state) => state === "active" && scheduleRun()),
    services.database.subscribeToCommits((changedTables) => {
      if (!tables || tables.some((table) => changedTables.has(table))) scheduleRun();
    }),
  ];

  return () => {
    clearTimeout(timeoutId);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
};

export default startReconciliation;
