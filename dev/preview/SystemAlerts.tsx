import type { DeliveredNotification } from "../phone/PhoneState";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { formatClockTime } from "./formatClockTime";

const BANNER_DURATION_MS = 5000;

interface NotificationCardProps {
  phone: SimulatedPhone;
  notification: DeliveredNotification;
}

export function NotificationCard({
  phone,
  notification,
}: NotificationCardProps) {
  return (
    <button className="card" onClick={() => phone.pressNotification()}>
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}

/** The system alarm, or a notification banner over the open app. */
export function SystemAlerts({ phone }: { phone: SimulatedPhone }) {
  const alarm = phone.alertingAlarm;
  const isAppVisible = phone.appStatus === "foreground";
  if (alarm) {
    return (
      <div
        role="alertdialog"
        aria-label="System alarm"
        className={isAppVisible ? "alarm banner" : "alarm full-screen"}
      >
        <h2>{alarm.title}</h2>
        {!isAppVisible && <div className="clock">{formatClockTime(phone)}</div>}
        <button className="primary" onClick={() => phone.openApp()}>
          {alarm.openButtonTitle}
        </button>
        <button onClick={() => phone.pressSystemStop()}>Stop</button>
      </div>
    );
  }
  const notification = phone.state.notifications.delivered.at(-1);
  return (
    isAppVisible &&
    notification?.presentInForeground &&
    phone.state.epochMs - notification.fireAtMs < BANNER_DURATION_MS && (
      <div className="banner">
        <NotificationCard phone={phone} notification={notification} />
      </div>
    )
  );
}
