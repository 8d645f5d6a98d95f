import { atom } from "jotai";

import type { DismissalSummary } from "../core/alarms/dismissalSummary";

/** Non-null while the confirmation of a dock dismissal is on screen. */
export const dismissalSummaryAtom = atom<DismissalSummary | null>(null);
