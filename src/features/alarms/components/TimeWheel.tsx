import { StyleSheet, View } from "react-native";

import type { TimePickerProps } from "../../../core/platform/TimePicker";
import { useDependencies } from "../../../hooks/useDependencies";
import { useAppTheme } from "../../../ui/theme/theme";

export function TimeWheel(props: Omit<TimePickerProps, "colorScheme">) {
  const { TimePicker } = useDependencies();
  const { dark } = useAppTheme();
  return (
    <View style={styles.container}>
      <TimePicker {...props} colorScheme={dark ? "dark" : "light"} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
});
