import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import type { ScreenProps } from "../../../hooks/routes";
import { useFormatters } from "../../../hooks/useFormatters";
import { findById } from "../../../models/recordLists";
import { DockIllustration } from "../../../ui/DockIllustration";
import { EmptyState } from "../../../ui/EmptyState";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { DockSettingsSection } from "../components/DockSettingsSection";
import { LostDockLink } from "../components/LostDockLink";
import { UnpairSection } from "../components/UnpairSection";

export function DockDetailsScreen({
  navigation,
  route,
}: ScreenProps<"DockDetails">) {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const dock = findById(useAtomValue(docksAtom), route.params.dockId);

  return (
    <StackScreen title={t("docks.details.title")} onBack={navigation.goBack}>
      <StorageBanner />
      {dock && (
        <Column gap="lg">
          <EmptyState
            illustration={<DockIllustration size={160} />}
            title={dock.name}
            message={t("docks.pairedOn", {
              date: formatDateWithYear(dock.pairedAt),
            })}
          />
          <DockSettingsSection dock={dock} />
          <UnpairSection dock={dock} onUnpaired={navigation.goBack} />
          <LostDockLink />
        </Column>
      )}
    </StackScreen>
  );
}
