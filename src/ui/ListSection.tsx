import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { ErrorText } from "./ErrorText";
import { Column } from "./layout";
import { CARD_PADDING, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

export function SectionHeader({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      style={[styles.inset, styles.header]}
    >
      {title}
    </AppText>
  );
}

interface ListSectionProps {
  /** Rows. A divider separates each direct child from the next. */
  children: ReactNode;
  header?: string;
  footer?: string;
  error?: string;
  /** Sets the rows off from a dialog, which has the color of a card. */
  inDialog?: boolean;
}

export function ListSection({
  children,
  header,
  footer,
  error,
  inDialog,
}: ListSectionProps) {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {header ? <SectionHeader title={header} /> : null}
      <Card
        padded={false}
        style={inDialog && { backgroundColor: colors.background }}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={CARD_PADDING} />}
            {row}
          </Fragment>
        ))}
      </Card>
      <ErrorText message={error} style={styles.inset} />
      {footer ? (
        <AppText variant="secondary" style={styles.inset}>
          {footer}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_PADDING },
  header: { paddingTop: spacing.xs },
});
