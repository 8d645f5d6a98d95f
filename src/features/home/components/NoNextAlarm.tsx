import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { alarmsAtom, unreadableKeysAtom } from "../../../atoms/stateAtoms";
import { Card } from "../../../ui/Card";
import { EmptyState } from "../../../ui/EmptyState";
import { ShortcutCard } from "../../../ui/ShortcutCard";
import { SunriseIllustration } from "../../../ui/SunriseIllustration";

/** Replaces the next alarm when there is no alarm, or every alarm is off. */
export function NoNextAlarm({ isCollapsed }: { isCollapsed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAlarms = useAtomValue(alarmsAtom).length > 0;
  const unreadableKeys = useAtomValue(unreadableKeysAtom);

  // Unreadable alarms may exist and ring. The storage banner explains that.
  if (unreadableKeys.includes("alarms")) {
    return null;
  }

  const textKey = hasAlarms ? "allOff" : "empty";
  const title = t(`alarms.${textKey}.title`);
  const label = t(`alarms.${textKey}.action`);
  const icon = hasAlarms ? "alarm" : "plus";
  const onPress = () =>
    hasAlarms
      ? navigation.navigate("Tabs", { screen: "Alarms" })
      : navigation.navigate("AlarmEditor");

  return isCollapsed ? (
    <ShortcutCard
      icon={icon}
      tone="wake"
      title={title}
      subtitle={label}
      onPress={onPress}
    />
  ) : (
    <Card>
      <EmptyState
        illustration={<SunriseIllustration />}
        title={title}
        message={t(`alarms.${textKey}.message`)}
        action={{ label, icon, onPress }}
      />
    </Card>
  );
}
