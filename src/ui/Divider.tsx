import { Divider as PaperDivider } from "react-native-paper";

import { spacing, type SpacingName } from "./theme/spacing";

interface DividerProps {
  /** The margin at each end, in points. */
  inset?: number;
  /** The margin above and below. */
  gap?: SpacingName;
}

export function Divider({ inset, gap }: DividerProps) {
  return (
    <PaperDivider
      bold
      style={{ marginHorizontal: inset, marginVertical: gap && spacing[gap] }}
    />
  );
}
