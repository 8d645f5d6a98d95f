import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { GroupPicker } from "../../../components/GroupPicker";
import { PermissionBanner } from "../../../components/PermissionBanner";
import { createSleepBlock } from "../../../core/alarms/alarmDraft";
import { validateSleepBlock } from "../../../core/blocks/scheduleLimits";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { ListSection } from "../../../ui/ListSection";
import { SwitchRow } from "../../../ui/rows";
import { StackScreen } from "../../../ui/StackScreen";
import { SleepBlockFields } from "../components/SleepBlockFields";
import type { DraftProps } from "../hooks/useAlarmForm";

/** A page of the alarm editor. */
export function SleepBlockScreen({ draft, onChange }: DraftProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useAtomValue(storedStateAtom);
  const { sleepBlock } = draft;
  // While the switch is off, this validates the sleep block that it would add.
  const candidate =
    sleepBlock ?? createSleepBlock(draft, state.settings.defaultGroupId ?? "");
  const refusal = validateSleepBlock(state, {
    ...draft,
    sleepBlock: candidate,
  });
  const refusalText = refusal ? formatRefusal(refusal) : undefined;
  const isBedtimeInvalid = refusal?.code === "bedtimeOutOfRange";

  return (
    <StackScreen
      title={t("alarms.sleepBlock.title")}
      onBack={navigation.goBack}
    >
      <PermissionBanner name="screenTime" />
      <ListSection footer={t("alarms.sleepBlock.explanation")}>
        <SwitchRow
          icon="shield-moon-outline"
          title={t("alarms.sleepBlock.title")}
          hint={isBedtimeInvalid ? undefined : refusalText}
          value={sleepBlock !== null}
          disabled={sleepBlock === null && refusal !== null}
          onValueChange={(isOn) =>
            onChange({ sleepBlock: isOn ? candidate : null })
          }
        />
        {sleepBlock && (
          <GroupPicker
            title={t("alarms.sleepBlock.group")}
            groupId={sleepBlock.groupId}
            onChange={(groupId) =>
              groupId && onChange({ sleepBlock: { ...sleepBlock, groupId } })
            }
          />
        )}
      </ListSection>
      {sleepBlock && (
        <SleepBlockFields
          alarmTime={draft}
          sleepBlock={sleepBlock}
          bedtimeError={isBedtimeInvalid ? refusalText : undefined}
          onChange={(changes) =>
            onChange({ sleepBlock: { ...sleepBlock, ...changes } })
          }
        />
      )}
    </StackScreen>
  );
}
