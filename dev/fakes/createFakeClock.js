/** A running clock at a stored offset from the real time. */
const createFakeClock = (deviceState) => ({
  getNow: () => Date.now() + (deviceState.getState().clockOffsetMs ?? 0),
  setNow: (instant) => deviceState.updateState({ clockOffsetMs: instant - Date.now() }),
});

export default createFakeClock;
