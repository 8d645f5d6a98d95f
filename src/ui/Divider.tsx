import { Divider as PaperDivider } from "react-native-paper";

/** `inset` is the margin at each end, in points. */
export function Divider({ inset }: { inset?: number }) {
  return <PaperDivider bold style={{ marginHorizontal: inset }} />;
}
