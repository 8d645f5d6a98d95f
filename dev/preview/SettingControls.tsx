import type {
  PermissionName,
  PermissionStatus,
} from "../../src/models/Permissions";
import type { DeviceCallName } from "../phone/deviceCalls";
import type { ControlProps } from "./ClockControls";

const TOGGLE_LABELS = [
  ["uses24HourClock", "24-hour time"],
  ["isNfcSupported", "NFC reader"],
  ["areCriticalAlertsAllowed", "Critical alerts"],
] as const;

const PERMISSION_LABELS: [PermissionName, string][] = [
  ["notifications", "Notifications"],
  ["systemAlarms", "Alarms"],
  ["screenTime", "Screen Time"],
];

const FAILURE_LABELS: [DeviceCallName, string][] = [
  ["keyValueStore.getItem", "Storage reads"],
  ["keyValueStore.setMany", "Storage writes"],
  ["systemAlarmScheduler.scheduleAlarm", "Scheduling alarms"],
  ["screenTimeGate.applyShield", "Shielding apps"],
];

function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

export function SettingControls({
  phone,
  runAction,
  changeSetting,
}: ControlProps) {
  const { settings, faults, permissions } = phone.state;

  function setFailure(name: DeviceCallName, isFailing: boolean) {
    const otherCalls = faults.failingCalls.filter((other) => other !== name);
    faults.failingCalls = isFailing ? [...otherCalls, name] : otherCalls;
  }

  return (
    <>
      <fieldset>
        <legend>iOS Settings</legend>
        {TOGGLE_LABELS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={settings[name]}
            onChange={(isChecked) =>
              changeSetting(() => (settings[name] = isChecked))
            }
          />
        ))}
        <Checkbox
          label="Silent mode"
          isChecked={settings.isSilent}
          onChange={(isSilent) =>
            runAction(() => (settings.isSilent = isSilent))
          }
        />
        <Checkbox
          label="Media volume at zero"
          isChecked={settings.mediaVolume === 0}
          onChange={(isMuted) =>
            runAction(() => (settings.mediaVolume = isMuted ? 0 : 1))
          }
        />
        {PERMISSION_LABELS.map(([name, label]) => (
          <label key={name} className="row">
            {label}
            <select
              value={permissions[name]}
              onChange={({ target: { value } }) =>
                changeSetting(() =>
                  phone.setPermission(name, value as PermissionStatus),
                )
              }
            >
              <option value="notDetermined">Not asked</option>
              <option value="granted">Allowed</option>
              <option value="denied">Denied</option>
            </select>
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Make these fail</legend>
        {FAILURE_LABELS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={faults.failingCalls.includes(name)}
            onChange={(isFailing) =>
              runAction(() => setFailure(name, isFailing))
            }
          />
        ))}
      </fieldset>
    </>
  );
}
