export const DOCK_BUTTON = "Tap dock to block/unblock";
