import dayjs from "dayjs";

const MAX_LISTED_COUNT = 8;

const NotificationsSection = ({ deviceServices: { clock, deviceState, notifications } }) => {
  const allNotifications = deviceState.getState().notifications ?? [];
  const hiddenCount = allNotifications.length - MAX_LISTED_COUNT;

  const launchFromNotification = (id) => {
    notifications.tapNotification(id, { isColdStart: true });
    window.location.reload();
  };

  return (
    <fieldset>
      <legend>Notifications</legend>
      {allNotifications.length === 0 && <p>Issue an invoice to schedule its reminders.</p>}
      <ul>
        {allNotifications.slice(0, MAX_LISTED_COUNT).map(({ id, title, body, fireAt }) => (
          <li key={id}>
            <p title={body}>
              {fireAt > clock.getNow() ? dayjs(fireAt).format("MMM D, H:mm") : "Delivered"}: {title}
            </p>
            <button onClick={() => notifications.tapNotification(id)}>Tap</button>{" "}
            <button onClick={() => launchFromNotification(id)}>Tap with the app closed</button>
          </li>
        ))}
      </ul>
      {hiddenCount > 0 && <p>And {hiddenCount} more.</p>}
    </fieldset>
  );
};

export default NotificationsSection;
