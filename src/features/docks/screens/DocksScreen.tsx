import { useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { docksAtom, unreadableKeysAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import { validateDockCount } from "../../../core/docks/docks";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import type { ScreenProps } from "../../../hooks/routes";
import { useDockPairing } from "../../../hooks/useDockPairing";
import { AppText } from "../../../ui/AppText";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { DockIllustration } from "../../../ui/DockIllustration";
import { EmptyState } from "../../../ui/EmptyState";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { CARD_PADDING } from "../../../ui/theme/spacing";
import { DockCard } from "../components/DockCard";
import { LostDockLink } from "../components/LostDockLink";

export function DocksScreen({ navigation, route }: ScreenProps<"Docks">) {
  const { t } = useTranslation();
  const docks = useAtomValue(docksAtom);
  const areDocksReadable = !useAtomValue(unreadableKeysAtom).includes("docks");
  const { dockReadingSupported } = useAtomValue(permissionsAtom);
  const startsPairing = route.params?.startsPairing === true;
  const { startPairing, isScanning, pairingDialog } = useDockPairing({
    onPaired: startsPairing ? navigation.goBack : undefined,
  });
  const limitRefusal = validateDockCount(docks);
  const canPair = areDocksReadable && !limitRefusal && dockReadingSupported;

  const hasStartedRef = useRef(false);
  useEffect(() => {
    if (startsPairing && canPair && !hasStartedRef.current) {
      hasStartedRef.current = true;
      void startPairing();
    }
  }, [canPair, startPairing, startsPairing]);

  const footer = (
    <>
      <Button
        icon="plus"
        label={t("docks.pairNew")}
        disabled={!canPair}
        loading={isScanning}
        onPress={startPairing}
      />
      {docks.length > 0 && <LostDockLink />}
    </>
  );

  return (
    <StackScreen
      title={t("docks.title")}
      onBack={navigation.goBack}
      footer={footer}
    >
      <StorageBanner />
      {limitRefusal && (
        <Banner severity="info" message={formatRefusal(limitRefusal)} />
      )}
      {!dockReadingSupported && (
        <Banner
          title={t("commands.scanFailure.unsupported")}
          message={t("docks.unsupported")}
        />
      )}
      {docks.map((dock) => (
        <DockCard key={dock.id} dock={dock} />
      ))}
      {docks.length > 0 && (
        <AppText variant="secondary" style={styles.note}>
          {t("docks.listFooter")}
        </AppText>
      )}
      {docks.length === 0 && areDocksReadable && (
        <Column grow justify="center">
          <EmptyState
            illustration={
              <DockIllustration
                tone="neutral"
                size={200}
                pulsing={isScanning}
              />
            }
            title={t("docks.empty.title")}
            message={t("docks.empty.message")}
          />
        </Column>
      )}
      {pairingDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: CARD_PADDING },
});
