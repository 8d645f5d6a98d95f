import { SAMPLE_TAG_UIDS } from "../phone/sampleTags";
import type { SimulatedPhone } from "../phone/SimulatedPhone";

export function TagButtons({ phone }: { phone: SimulatedPhone }) {
  return Object.entries(SAMPLE_TAG_UIDS).map(([name, tagUid]) => (
    <button
      key={name}
      disabled={!phone.device.sheets.scan.isOpen}
      onClick={() => phone.presentTag(tagUid)}
    >
      {name}
    </button>
  ));
}
