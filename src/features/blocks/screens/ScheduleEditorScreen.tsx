import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Schedule } from "../../../models/Schedule";
import { Button } from "../../../ui/Button";
import { ErrorText } from "../../../ui/ErrorText";
import { Column } from "../../../ui/layout";
import { SectionHeader } from "../../../ui/ListSection";
import { StackScreen } from "../../../ui/StackScreen";
import { useDiscardGuard } from "../../../ui/useDiscardGuard";
import { WeekdaySelector } from "../../../ui/WeekdaySelector";
import { ScheduleHoursSection } from "../components/ScheduleHoursSection";
import { type GroupEditorParamList, scheduleFormSchema } from "../groupForm";
import { useDraftSchedules } from "../hooks/useDraftSchedules";

export function ScheduleEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<GroupEditorParamList, "ScheduleEditor">) {
  const { t } = useTranslation();
  const { getFirstWeekday } = useFormatters();
  const { upsertSchedule, removeSchedule } = useDraftSchedules();
  const { isNew } = route.params;
  const {
    formState: { errors, isDirty, isSubmitted },
    handleSubmit,
    setValue,
    trigger,
    watch,
  } = useForm({
    defaultValues: route.params.schedule,
    resolver: standardSchemaResolver(scheduleFormSchema),
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);
  const schedule = watch();

  function changeField(name: "days" | "startMin" | "endMin", value: number) {
    setValue(name, value, { shouldDirty: true });
    // Validates every field, because the error of `endMin` also depends on `startMin`.
    if (isSubmitted) {
      void trigger();
    }
  }

  function applySchedule(values: Schedule) {
    upsertSchedule(values);
    leaveScreen();
  }

  function deleteSchedule() {
    removeSchedule(schedule.id);
    leaveScreen();
  }

  return (
    <StackScreen
      title={t(`blocks.scheduleEditor.${isNew ? "newTitle" : "title"}`)}
      backVariant="cancel"
      onBack={() => navigation.goBack()}
      action={{ label: t("common.done"), onPress: handleSubmit(applySchedule) }}
    >
      <Column gap="sm">
        <SectionHeader title={t("blocks.scheduleEditor.days")} />
        <WeekdaySelector
          dayMask={schedule.days}
          firstWeekday={getFirstWeekday()}
          onChange={(days) => changeField("days", days)}
        />
        <ErrorText centered message={formatFieldError(errors.days)} />
      </Column>
      <ScheduleHoursSection
        schedule={schedule}
        error={formatFieldError(errors.endMin)}
        onChange={changeField}
      />
      {!isNew && (
        <Button
          variant="destructive"
          label={t("blocks.scheduleEditor.delete")}
          onPress={deleteSchedule}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
