const MAX_RECORDED_URL_COUNT = 10;

/** Records each URL instead of opening it. */
const createFakeLinking = (deviceState) => {
  const listOpenedUrls = () => deviceState.getState().openedUrls ?? [];
  const openUrl = async (url) =>
    deviceState.updateState({
      openedUrls: [...listOpenedUrls(), url].slice(-MAX_RECORDED_URL_COUNT),
    });
  return { openUrl, openSettings: () => openUrl("app-settings:"), listOpenedUrls };
};

export default createFakeLinking;
