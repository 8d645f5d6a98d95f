import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "./AppText";
import { Column } from "./layout";
import { useAppTheme } from "./theme/theme";

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Column
      grow
      accessible
      role="progressbar"
      aria-label={message ?? t("common.loading")}
      align="center"
      justify="center"
      gap="base"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {message ? (
        <AppText centered color="onSurfaceVariant">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}
