import type { PermissionName } from "../../src/models/Permissions";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { AppPicker } from "./AppPicker";
import { storePickedFile } from "./pickedFiles";
import { SystemDialog } from "./SystemDialog";
import { TagButtons } from "./TagButtons";

const PROMPT_TITLES: Record<PermissionName, string> = {
  notifications: "“Daydock” Would Like to Send You Notifications",
  systemAlarms: "Allow “Daydock” to Schedule Alarms and Timers?",
  screenTime: "“Daydock” Would Like to Access Screen Time",
};

/** The permission prompts and the sheets that iOS shows over the app. */
export function SystemSheets({ phone }: { phone: SimulatedPhone }) {
  const { permission, scan, appPicker, filePicker } = phone.device.sheets;

  async function pickFile(file: File | undefined) {
    await phone.pickFile(file ? await storePickedFile(file) : null);
  }

  if (permission.request) {
    return (
      <SystemDialog
        key={permission.request}
        variant="alert"
        title={PROMPT_TITLES[permission.request]}
      >
        <div className="buttons">
          <button onClick={() => phone.answerPrompt("denied")}>
            Don’t Allow
          </button>
          <button
            className="primary"
            onClick={() => phone.answerPrompt("granted")}
          >
            Allow
          </button>
        </div>
      </SystemDialog>
    );
  }
  if (scan.isOpen) {
    return (
      <SystemDialog
        variant="sheet"
        title="Ready to Scan"
        message="Choose the tag to hold near the phone."
      >
        <div className="buttons tags">
          <TagButtons phone={phone} />
        </div>
        <button onClick={() => phone.failScan("cancelled")}>Cancel</button>
      </SystemDialog>
    );
  }
  if (appPicker.request) {
    return (
      <AppPicker
        initialItems={appPicker.request}
        onClose={(items) => phone.pickApps(items)}
      />
    );
  }
  return (
    filePicker.isOpen && (
      <SystemDialog
        variant="sheet"
        title="Files"
        message="Choose a file from this computer. A browser can’t read CAF files."
      >
        <input
          type="file"
          aria-label="File"
          onChange={(event) => pickFile(event.target.files?.[0])}
        />
        <button onClick={() => phone.pickFile(null)}>Cancel</button>
      </SystemDialog>
    )
  );
}
