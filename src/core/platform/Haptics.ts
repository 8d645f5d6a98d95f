export type HapticKind = "selection" | "success" | "error";

export interface Haptics {
  trigger(kind: HapticKind): void;
}
