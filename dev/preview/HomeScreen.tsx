import { useState } from "react";

import { SAMPLE_APPS } from "../phone/selections";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import type { LockScreenActivity } from "../phone/system/liveActivities";
import { formatClockTime } from "./formatClockTime";
import { NotificationCard } from "./SystemAlerts";
import { SystemDialog } from "./SystemDialog";

const APP_NAMES = Object.values(SAMPLE_APPS).flat();

function formatDuration(durationMs: number): string {
  return new Date(Math.max(0, durationMs))
    .toISOString()
    .slice(11, 19)
    .replace(/^00:|^0/, "");
}

function ActivityCard({
  activity,
  epochMs,
}: {
  activity: LockScreenActivity;
  epochMs: number;
}) {
  const { title, startMs, endMs, isFinished } = activity;
  return (
    <div role="status" aria-label="Live Activity" className="card">
      <strong>{title}</strong>
      {!isFinished && (
        <span>
          {formatDuration(endMs === null ? epochMs - startMs : endMs - epochMs)}
        </span>
      )}
      {endMs !== null && (
        <progress value={epochMs - startMs} max={endMs - startMs} />
      )}
    </div>
  );
}

function AppDialog({
  phone,
  appName,
  onClose,
}: {
  phone: SimulatedPhone;
  appName: string;
  onClose: () => void;
}) {
  const [isRemoving, setIsRemoving] = useState(false);
  const openingResult = phone.isAppShielded(appName)
    ? "This app is restricted. Go to your dock and open Daydock."
    : "This app opens normally.";
  const removalResult = phone.canRemoveApps()
    ? "iOS would remove this app."
    : "Removing apps is not allowed.";
  return (
    <SystemDialog
      variant="alert"
      title={appName}
      message={isRemoving ? removalResult : openingResult}
    >
      <div className="buttons">
        {!isRemoving && (
          <button onClick={() => setIsRemoving(true)}>Remove App</button>
        )}
        <button className="primary" onClick={onClose}>
          OK
        </button>
      </div>
    </SystemDialog>
  );
}

/** The Lock Screen and the Home Screen in one. */
export function HomeScreen({ phone }: { phone: SimulatedPhone }) {
  const [pressedAppName, setPressedAppName] = useState<string | null>(null);
  const notification = phone.state.notifications.delivered.at(-1);
  return (
    <section aria-label="Home Screen" className="home-screen">
      <div className="clock">{formatClockTime(phone)}</div>
      {phone.listLockScreenActivities().map((activity) => (
        <ActivityCard
          key={activity.id}
          activity={activity}
          epochMs={phone.state.epochMs}
        />
      ))}
      {notification && (
        <NotificationCard phone={phone} notification={notification} />
      )}
      <div className="apps">
        {APP_NAMES.map((name, index) => {
          const isShielded = phone.isAppShielded(name);
          return (
            <button
              key={name}
              aria-label={isShielded ? `${name}, restricted` : name}
              className={isShielded ? "shielded" : undefined}
              onClick={() => setPressedAppName(name)}
            >
              <i style={{ background: `hsl(${index * 47} 55% 50%)` }}>
                {name[0]}
              </i>
              {name}
            </button>
          );
        })}
        <button aria-label="Daydock" onClick={() => phone.openApp()}>
          <i>D</i>
          Daydock
        </button>
      </div>
      {pressedAppName && (
        <AppDialog
          phone={phone}
          appName={pressedAppName}
          onClose={() => setPressedAppName(null)}
        />
      )}
    </section>
  );
}
