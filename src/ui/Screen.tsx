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
import { useBottomPadding } from "./useBottomPadding";

export interface ScreenContentProps {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Centers the content vertically while it fits. */
  centered?: boolean;
  /** False for content that ends in a ScreenList. */
  scrollable?: boolean;
}

interface ScreenProps extends ScreenContentProps {
  header?: ReactNode;
  background?: ReactNode;
}

/** Safe areas, margins, scrolling and keyboard avoidance for every screen. */
export function Screen({
  children,
  footer,
  centered,
  scrollable = true,
  header,
  background,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const contentStyle = [styles.content, centered && styles.centered];
  const bottomStyle = { paddingBottom: useBottomPadding() };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {background}
      {/* Without a footer, the scroll view adjusts its own insets to the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasFooter}
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header}
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            automaticallyAdjustKeyboardInsets={!hasFooter}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              contentStyle,
              hasFooter ? styles.aboveFooter : bottomStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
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
  },
  aboveFooter: { paddingBottom: spacing.xs },
  centered: { justifyContent: "center" },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
  },
});
