import type { StyleProp, TextStyle } from "react-native";

import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorTextProps {
  message: string | undefined;
  centered?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Renders nothing without a `message`. */
export function ErrorText({ message, ...textProps }: ErrorTextProps) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="secondary" color="error" {...textProps}>
      {message}
    </AppText>
  ) : null;
}
