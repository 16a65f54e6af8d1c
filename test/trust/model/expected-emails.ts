/** Which stored notifications must have produced an email. */

function isSuperseded(notification, notifications) {
  return notifications.some(
    (other) =>
      other.seq > notification.seq &&
      other.user_id === notification.user_id &&
      ["confirmed", "cancelled"].includes(other.kind) &&
      other.shift_ids.includes(notification.shift_ids[0]),
  );
}

/** An email may be skipped only when a later confirmation or cancellation supersedes it. */
export function selectNotificationsRequiringEmail({ notifications }) {
  return notifications.filter(
    (notification) =>
      notification.email_state !== "skipped" || !isSuperseded(notification, notifications),
  );
}
