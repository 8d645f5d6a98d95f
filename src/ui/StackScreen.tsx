import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { Screen, type ScreenContentProps } from "./Screen";
import { radius, spacing } from "./theme/spacing";
import { type FontWeightName, MAX_TITLE_SCALE } from "./theme/typography";
import { Touchable } from "./Touchable";

interface HeaderAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function HeaderButton({
  label,
  weight,
  ...touchableProps
}: HeaderAction & { weight: FontWeightName }) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.button}>
      <AppText
        variant="button"
        color="primary"
        weight={weight}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface StackScreenProps extends ScreenContentProps {
  title: string;
  onBack: () => void;
  /** "cancel" for an editor. "close" is a downward chevron. */
  backVariant?: "back" | "cancel" | "close";
  /** The trailing header button, such as Save. */
  action?: HeaderAction;
}

export function StackScreen({
  title,
  onBack,
  backVariant = "back",
  action,
  ...screenProps
}: StackScreenProps) {
  const { t } = useTranslation();
  const backLabel = t(`common.${backVariant}`);
  const header = (
    <Row gap="none" style={styles.header}>
      <Row style={styles.side}>
        {backVariant === "close" ? (
          <IconButton
            icon="chevron-down"
            variant="plain"
            accessibilityLabel={backLabel}
            onPress={onBack}
          />
        ) : (
          <HeaderButton label={backLabel} weight="regular" onPress={onBack} />
        )}
      </Row>
      <AppText
        centered
        role="heading"
        variant="button"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </AppText>
      <Row justify="flex-end" style={styles.side}>
        {action && <HeaderButton {...action} weight="semiBold" />}
      </Row>
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  // Equal sides center the title. The basis fits "Cancel" at the largest scale.
  side: { flexGrow: 1, flexBasis: 100 },
  button: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
