import { useEffect, useMemo, useReducer } from "react";
import { createPortal } from "react-dom";

import { InstalledApp } from "../InstalledApp";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { formatClockTime } from "./formatClockTime";
import { HomeScreen } from "./HomeScreen";
import { Panel } from "./Panel";
import { Speaker } from "./Speaker";
import { TICK_INTERVAL_MS } from "./startPhone";
import { SystemAlerts } from "./SystemAlerts";
import { SystemSheets } from "./SystemSheets";

interface PreviewProps {
  phone: SimulatedPhone;
  panelContainer: HTMLElement;
}

export function Preview({ phone, panelContainer }: PreviewProps) {
  // The phone is mutable, so everything around the app is redrawn at each tick.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(redraw, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const app = useMemo(() => <InstalledApp phone={phone} />, [phone]);
  const isAppVisible = phone.appStatus === "foreground";

  return (
    <>
      <div className={isAppVisible ? "app" : "app hidden"}>{app}</div>
      <div className="system" onClick={redraw}>
        {!isAppVisible && <HomeScreen phone={phone} />}
        <SystemSheets phone={phone} />
        <SystemAlerts phone={phone} />
      </div>
      <div className="status-bar" aria-hidden>
        <span data-time={formatClockTime(phone)} />
        <span className="status-icons" data-silent={phone.settings.isSilent} />
      </div>
      <div className="home-indicator" />
      <Speaker phone={phone} />
      {createPortal(<Panel phone={phone} />, panelContainer)}
    </>
  );
}
