import { StackActions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { StorageBanner } from "../../../components/StorageBanner";
import type { ScreenProps } from "../../../hooks/routes";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { StackScreen } from "../../../ui/StackScreen";
import { useDiscardGuard } from "../../../ui/useDiscardGuard";
import { DetailsSection } from "../components/DetailsSection";
import { DockSection } from "../components/DockSection";
import { TimeSection } from "../components/TimeSection";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { useAlarmForm } from "../hooks/useAlarmForm";
import { LOCK_ICONS } from "../hooks/useAlarmLock";
import { SleepBlockScreen } from "./SleepBlockScreen";
import { SoundPickerScreen } from "./SoundPickerScreen";

type EditorPage = "AlarmForm" | "SoundPicker" | "SleepBlock";

const Stack = createNativeStackNavigator<Record<EditorPage, undefined>>();

export function AlarmEditorScreen({
  navigation,
  route,
}: ScreenProps<"AlarmEditor">) {
  const { t } = useTranslation();
  const alarmId = route.params?.alarmId;
  const {
    storedAlarm,
    lock,
    isReadOnly,
    control,
    isDirty,
    draft,
    updateDraft,
    submitDraft,
  } = useAlarmForm(alarmId);
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);
  const { actions, actionDialogs } = useAlarmActions(() =>
    leaveScreen(StackActions.popTo("Tabs", { screen: "Alarms" })),
  );
  const editorTitle = t(`alarms.editor.${alarmId ? "editTitle" : "newTitle"}`);
  const draftProps = { draft, onChange: updateDraft };
  const sectionProps = { ...draftProps, disabled: isReadOnly };

  function saveDraft() {
    Keyboard.dismiss();
    return submitDraft(actions.saveAlarm);
  }

  function renderForm(openPage: (page: EditorPage) => void) {
    return (
      <StackScreen
        title={isReadOnly ? t("alarms.untitled") : editorTitle}
        backVariant={isReadOnly ? "close" : "cancel"}
        onBack={navigation.goBack}
        action={
          isReadOnly
            ? undefined
            : { label: t("common.save"), onPress: saveDraft }
        }
      >
        <StorageBanner />
        {lock && (
          <Banner
            severity="info"
            icon={LOCK_ICONS[lock]}
            title={t(`alarms.lock.${lock}.title`)}
            message={t(`alarms.lock.${lock}.message`)}
          />
        )}
        <TimeSection {...sectionProps} storedAlarm={storedAlarm} />
        <DetailsSection
          {...sectionProps}
          control={control}
          onOpenSounds={() => openPage("SoundPicker")}
        />
        <DockSection
          {...sectionProps}
          onOpenSleepBlock={() => openPage("SleepBlock")}
        />
        {storedAlarm && !isReadOnly && (
          <Button
            variant="destructive"
            label={t("alarms.delete.button")}
            onPress={() => actions.requestDeletion(storedAlarm)}
          />
        )}
      </StackScreen>
    );
  }

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="AlarmForm">
          {(pageProps) => renderForm(pageProps.navigation.navigate)}
        </Stack.Screen>
        {!isReadOnly && (
          <>
            <Stack.Screen name="SoundPicker">
              {() => <SoundPickerScreen {...draftProps} />}
            </Stack.Screen>
            <Stack.Screen name="SleepBlock">
              {() => <SleepBlockScreen {...draftProps} />}
            </Stack.Screen>
          </>
        )}
      </Stack.Navigator>
      {discardDialog}
      {actionDialogs}
    </>
  );
}
