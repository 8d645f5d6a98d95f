import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "./ConfirmDialog";

/**
 * Asks before Cancel or a swipe back discards an edited form. The screen renders
 * `discardDialog`, and calls `leaveScreen` after a save or a deletion.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setPendingAction(data.action);
    }
  });

  function leaveScreen(action: NavigationAction = CommonActions.goBack()) {
    isLeaving.current = true;
    navigation.dispatch(action);
  }

  const discardDialog = pendingAction && (
    <ConfirmDialog
      visible
      destructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={() => {
        setPendingAction(undefined);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(undefined)}
    />
  );

  return { discardDialog, leaveScreen };
}
