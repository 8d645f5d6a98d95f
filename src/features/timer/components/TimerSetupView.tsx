import { useAtomValue } from "jotai";
import { Controller, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { docksAtom } from "../../../atoms/stateAtoms";
import { DockSwitchRow } from "../../../components/DockSwitchRow";
import { PairDockRow } from "../../../components/PairDockRow";
import { StorageBanner } from "../../../components/StorageBanner";
import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { ListSection } from "../../../ui/ListSection";
import { StackScreen } from "../../../ui/StackScreen";
import { useTimerForm } from "../hooks/useTimerForm";
import { DurationField } from "./DurationField";
import { TimerGroupRow } from "./TimerGroupRow";

export function TimerSetupView({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const permissions = useAtomValue(permissionsAtom);
  const hasDock = useAtomValue(docksAtom).length > 0;
  const createFixAction = usePermissionFix();
  const { control, submitTimer, isStarting, commandDialog } = useTimerForm();
  const { errors } = useFormState({ control });

  return (
    <StackScreen
      title={t("timer.title")}
      backVariant="close"
      onBack={onClose}
      footer={
        <Button
          icon="play"
          label={t("timer.setup.start")}
          loading={isStarting}
          onPress={submitTimer}
        />
      }
    >
      <StorageBanner />
      {permissions.notifications === "denied" && (
        <Banner
          icon="bell-off-outline"
          message={t("timer.setup.notificationsOff")}
          actions={[createFixAction("notifications")]}
        />
      )}
      <Controller
        control={control}
        name="durationText"
        render={({ field }) => (
          <DurationField
            text={field.value}
            error={formatFieldError(errors.durationText)}
            onChange={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <ListSection error={formatFieldError(errors.groupId)}>
        <Controller
          control={control}
          name="groupId"
          render={({ field }) => (
            <TimerGroupRow groupId={field.value} onChange={field.onChange} />
          )}
        />
      </ListSection>
      <ListSection>
        <Controller
          control={control}
          name="requireDockToCancel"
          render={({ field }) => (
            <DockSwitchRow
              title={t("timer.setup.requireDock")}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="ringAtEnd"
          render={({ field }) => (
            <DockSwitchRow
              icon="bell-ring-outline"
              title={t("timer.setup.ringAtEnd")}
              hint={t("timer.setup.ringAtEndHint")}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
        {!hasDock && <PairDockRow />}
      </ListSection>
      {commandDialog}
    </StackScreen>
  );
}
