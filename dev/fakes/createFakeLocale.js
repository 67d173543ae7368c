const DEFAULT_CONVENTIONS = { is24Hour: false, isDayFirst: false, firstWeekday: 1 };

const createFakeLocale = (deviceState) => {
  const getDateConventions = () => deviceState.getState().dateConventions ?? DEFAULT_CONVENTIONS;
  return {
    getDateConventions,
    /** The app reads them at its next launch. */
    setDateConventions: (changes) =>
      deviceState.updateState({ dateConventions: { ...getDateConventions(), ...changes } }),
  };
};

export default createFakeLocale;
