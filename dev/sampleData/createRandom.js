const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. Each pair of `seed` and `streamIndex` gives its own sequence. */
const createRandom = (seed, streamIndex) => {
  // Neighboring initial states give correlated values, so the sine scatters them.
  let state =
    1 + (Math.floor(Math.abs(Math.sin(seed * 7919.5 + streamIndex)) * 1e14) % (MODULUS - 1));

  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    /** Both bounds are included. */
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
};

export default createRandom;
