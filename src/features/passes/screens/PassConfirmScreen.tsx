import { useTranslation } from "react-i18next";

import { spendPass } from "../../../core/commands/passCommands";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import type { ScreenProps } from "../../../hooks/routes";
import { useCommand } from "../../../hooks/useCommand";
import { useDependencies } from "../../../hooks/useDependencies";
import { EmptyState } from "../../../ui/EmptyState";
import { StackScreen } from "../../../ui/StackScreen";
import { PassForm } from "../components/PassForm";
import { useTargetDescription } from "../hooks/useTargetDescription";

export function PassConfirmScreen({
  navigation,
  route,
}: ScreenProps<"PassConfirm">) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { runCommand, isRunning, commandDialog } = useCommand();
  const { target } = route.params;
  const description = useTargetDescription(target);

  async function confirmPass(reason: string) {
    const result = await runCommand(spendPass(target, reason), {
      handleRefusal: ({ code }) => code === "passTargetEnded",
    });
    haptics.trigger(result ? "success" : "error");
    return result !== undefined;
  }

  // The pass ends its target before the command resolves.
  if (description === undefined && !isRunning) {
    return (
      <StackScreen
        centered
        title={t("passes.title")}
        onBack={navigation.goBack}
      >
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t("passes.endedTitle")}
          message={formatRefusal({ code: "passTargetEnded" })}
          action={{ label: t("common.done"), onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }
  return (
    <>
      <PassForm
        target={target}
        description={description}
        onConfirm={confirmPass}
      />
      {commandDialog}
    </>
  );
}
