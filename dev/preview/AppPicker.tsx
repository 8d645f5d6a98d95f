import { useState } from "react";

import { MAX_SELECTION_COUNT } from "../../src/models/BlockGroup";
import {
  SAMPLE_APPS,
  SAMPLE_WEB_DOMAINS,
  type SelectedItems,
} from "../phone/selections";
import { SystemDialog } from "./SystemDialog";

const SECTIONS: {
  kind: keyof SelectedItems;
  title: string;
  names: string[];
}[] = [
  { kind: "apps", title: "Apps", names: Object.values(SAMPLE_APPS).flat() },
  { kind: "categories", title: "Categories", names: Object.keys(SAMPLE_APPS) },
  { kind: "webDomains", title: "Websites", names: SAMPLE_WEB_DOMAINS },
];

const TOO_MANY_APPS = Array.from(
  { length: MAX_SELECTION_COUNT + 1 },
  (_, index) => `App ${index + 1}`,
);

interface AppPickerProps {
  initialItems: SelectedItems;
  onClose: (items: Partial<SelectedItems> | null) => void;
}

export function AppPicker({ initialItems, onClose }: AppPickerProps) {
  const [items, setItems] = useState(initialItems);

  function toggleItem(kind: keyof SelectedItems, name: string) {
    const names = items[kind];
    setItems({
      ...items,
      [kind]: names.includes(name)
        ? names.filter((other) => other !== name)
        : [...names, name],
    });
  }

  return (
    <SystemDialog variant="sheet" title="Choose Activities">
      <div className="choices">
        {SECTIONS.map(({ kind, title, names }) => (
          <fieldset key={kind}>
            <legend>{title}</legend>
            {names.map((name) => (
              <label key={name}>
                <input
                  type="checkbox"
                  checked={items[kind].includes(name)}
                  onChange={() => toggleItem(kind, name)}
                />
                {name}
              </label>
            ))}
          </fieldset>
        ))}
      </div>
      <div className="buttons">
        <button onClick={() => onClose(null)}>Cancel</button>
        <button onClick={() => onClose({ apps: TOO_MANY_APPS })}>
          {TOO_MANY_APPS.length} apps
        </button>
        <button className="primary" onClick={() => onClose(items)}>
          Done
        </button>
      </div>
    </SystemDialog>
  );
}
