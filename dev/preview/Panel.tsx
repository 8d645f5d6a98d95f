import { useState } from "react";

import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { ClockControls } from "./ClockControls";
import { SettingControls } from "./SettingControls";
import { persistPhone, reinstallApp } from "./startPhone";
import { TagButtons } from "./TagButtons";

const CHANNEL_LABELS = {
  systemAlarm: "system alarm",
  app: "app",
  notification: "notification",
};

export function Panel({ phone }: { phone: SimulatedPhone }) {
  const [isBusy, setIsBusy] = useState(false);
  const channels = phone
    .listAudibleSounds()
    .map(({ channel }) => CHANNEL_LABELS[channel]);

  async function runAction(action: () => unknown) {
    setIsBusy(true);
    try {
      await action();
      await phone.settle();
      persistPhone(phone);
    } finally {
      setIsBusy(false);
    }
  }

  function changeSetting(change: () => unknown) {
    return runAction(async () => {
      if (phone.appStatus === "foreground") {
        await phone.backgroundApp();
        await change();
        await phone.openApp();
      } else {
        await change();
      }
    });
  }

  const controlProps = { phone, runAction, changeSetting };
  return (
    <div className="panel" aria-busy={isBusy}>
      <h1>Simulated iPhone</h1>
      <p role="status">Sound: {channels.join(", ") || "none"}</p>
      <fieldset>
        <legend>App · {phone.appStatus}</legend>
        <button onClick={() => runAction(() => phone.openApp())}>
          Open app
        </button>
        <button onClick={() => runAction(() => phone.backgroundApp())}>
          Leave app
        </button>
        <button onClick={() => runAction(() => phone.closeApp())}>
          Force quit
        </button>
      </fieldset>
      <fieldset>
        <legend>Tags, during a scan</legend>
        <TagButtons phone={phone} />
      </fieldset>
      <ClockControls {...controlProps} />
      <SettingControls {...controlProps} />
      <fieldset>
        <legend>Replace all data</legend>
        <button
          onClick={() =>
            runAction(() => reinstallApp(phone, { withSampleData: true }))
          }
        >
          Sample data
        </button>
        <button
          onClick={() =>
            runAction(() => reinstallApp(phone, { withSampleData: false }))
          }
        >
          Fresh install
        </button>
      </fieldset>
    </div>
  );
}
