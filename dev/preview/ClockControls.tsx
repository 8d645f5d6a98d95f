import { formatLocalDateTime } from "../../src/core/time/localTime";
import { parseLocalDateTime } from "../phone/localDateTime";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { getNextAlarmMs } from "../phone/system/alarmManager";
import { getNextNotificationMs } from "../phone/system/notificationCenter";
import { waitForMacrotask } from "./startPhone";

const STEP_SECONDS = {
  "+15 s": 15,
  "+1 min": 60,
  "+5 min": 300,
  "+1 h": 3600,
  "+1 day": 86_400,
};

const TIME_ZONES = [
  "America/Los_Angeles",
  "America/New_York",
  "Europe/London",
  "Europe/Berlin",
  "Asia/Kolkata",
  "Australia/Sydney",
];

export interface ControlProps {
  phone: SimulatedPhone;
  /** Marks the panel as busy until `action` has finished. */
  runAction: (action: () => unknown) => void;
  /** Runs `change` as a visit to iOS Settings, from which an open app returns. */
  changeSetting: (change: () => unknown) => void;
}

export function ClockControls({
  phone,
  runAction,
  changeSetting,
}: ControlProps) {
  const { state } = phone;
  const nextAlarmMs = Math.min(
    getNextAlarmMs(state),
    getNextNotificationMs(state),
  );

  function moveClock(epochMs: number) {
    runAction(async () => {
      // During a click, React would render each countdown tick synchronously.
      await waitForMacrotask();
      await (epochMs >= state.epochMs
        ? phone.advanceTo(epochMs)
        : phone.setClock(epochMs));
    });
  }

  return (
    <fieldset>
      <legend>Clock · {formatLocalDateTime(state).replace("T", " ")}</legend>
      {Object.entries(STEP_SECONDS).map(([label, seconds]) => (
        <button
          key={label}
          onClick={() => moveClock(state.epochMs + seconds * 1000)}
        >
          {label}
        </button>
      ))}
      <button
        disabled={nextAlarmMs === Infinity}
        onClick={() => moveClock(nextAlarmMs)}
      >
        Next alarm
      </button>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          const time = String(new FormData(event.currentTarget).get("time"));
          moveClock(parseLocalDateTime(time, state.timeZone));
        }}
      >
        <input
          name="time"
          type="datetime-local"
          step={1}
          required
          aria-label="Date and time"
        />
        <button>Go</button>
      </form>
      <label className="row">
        Time zone
        <select
          value={state.timeZone}
          onChange={({ target: { value } }) =>
            changeSetting(() => phone.setTimeZone(value))
          }
        >
          {[...new Set([...TIME_ZONES, state.timeZone])].map((timeZone) => (
            <option key={timeZone}>{timeZone}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
