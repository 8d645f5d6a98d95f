import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import type { ColorName } from "./theme/colors";
import { CARD_PADDING, DISABLED_OPACITY, spacing } from "./theme/spacing";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowContentProps {
  title: string;
  /** A second line. Like a value, it stays legible while the row is disabled. */
  hint?: string;
  icon?: IconName;
  iconColor?: ColorName;
  disabled?: boolean;
  /** A separate control at the end of the row, with its own touch target. */
  control?: ReactNode;
}

interface ListRowProps
  extends
    RowContentProps,
    Pick<TouchableProps, "role" | "aria-checked" | "accessibilityLabel"> {
  value?: string;
  titleColor?: ColorName;
  /** A decoration inside the row's touch target, such as a chevron. */
  indicator?: ReactNode;
  onPress?: () => void;
}

/** A row of a ListSection. Without `onPress` it only shows information. */
export function ListRow({
  title,
  hint,
  icon,
  iconColor,
  disabled,
  control,
  value,
  titleColor,
  indicator,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const dimmedStyle = disabled && styles.dimmed;
  const rowStyle = [styles.row, Boolean(control) && styles.rowBeforeControl];
  const content = (
    <>
      {icon && (
        <View style={dimmedStyle}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <Column fill>
        <Row wrap justify="space-between" gap="none" style={styles.titleLine}>
          <AppText
            color={titleColor}
            weight={titleColor && "medium"}
            style={dimmedStyle}
          >
            {title}
          </AppText>
          {value ? <AppText color="onSurfaceVariant">{value}</AppText> : null}
        </Row>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Column>
      {indicator}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          accessibilityLabel={value ? `${title}, ${value}` : title}
          accessibilityHint={hint}
          {...accessibilityProps}
          disabled={disabled}
          dimsWhenDisabled={false}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={rowStyle}>
          {content}
        </View>
      )}
      {control ? (
        <Row gap="none" style={styles.control}>
          {control}
        </Row>
      ) : null}
    </Row>
  );
}

export const LIST_ROW_HEIGHT = 53;

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  rowBeforeControl: { paddingRight: spacing.sm },
  titleLine: { columnGap: spacing.md },
  control: { paddingRight: CARD_PADDING },
  dimmed: { opacity: DISABLED_OPACITY },
});
