import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

export interface ScreenContentProps {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Centers the content vertically while it fits. */
  centered?: boolean;
  /** False for content that is a list of its own. The side margins remain. */
  scrollable?: boolean;
}

interface ScreenProps extends ScreenContentProps {
  header?: ReactNode;
  background?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
}

/** Safe areas, margins, scrolling and keyboard avoidance for every screen. */
export function Screen({
  children,
  footer,
  centered,
  scrollable = true,
  header,
  background,
  hasTabBar,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentStyle = [styles.content, centered && styles.centered];
  const bottomStyle = { paddingBottom: bottomInset + spacing.md };

  // A scroll view adjusts its own insets to the keyboard. Only a footer or a
  // fixed body needs the frame to shrink, and doing both would double the gap.
  const shrinksForKeyboard = hasFooter || !scrollable;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={shrinksForKeyboard}
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header}
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            automaticallyAdjustKeyboardInsets={!shrinksForKeyboard}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, !hasFooter && bottomStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle, !hasFooter && bottomStyle]}>
            {children}
          </View>
        )}
        {hasFooter && (
          <View style={[styles.footer, bottomStyle]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.xs,
  },
  centered: { justifyContent: "center" },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
  },
});
