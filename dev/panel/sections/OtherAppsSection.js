const OtherAppsSection = ({ deviceServices: { linking } }) => (
  <fieldset>
    <legend>Other apps</legend>
    <p>Sharing a file downloads it.</p>
    <p>Last link opened: {linking.listOpenedUrls().at(-1) ?? "none"}</p>
  </fieldset>
);

export default OtherAppsSection;
