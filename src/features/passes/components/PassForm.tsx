import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { z } from "zod/v3";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { getPassBalance } from "../../../core/passes/passBalance";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useDependencies } from "../../../hooks/useDependencies";
import {
  MAX_REASON_LENGTH,
  type PassTarget,
  reasonInputSchema,
} from "../../../models/PassUse";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { TextField } from "../../../ui/TextField";
import { MAX_TITLE_SCALE } from "../../../ui/theme/typography";
import { useDiscardGuard } from "../../../ui/useDiscardGuard";
import {
  type CountdownMode,
  useHoldCountdown,
} from "../hooks/useHoldCountdown";
import { useInteractionReporter } from "../hooks/useInteractionReporter";
import { useIsKeyboardVisible } from "../hooks/useIsKeyboardVisible";
import { HoldButton } from "./HoldButton";
import { NoPassAdvice } from "./NoPassAdvice";
import { PassSummary } from "./PassSummary";

const passFormSchema = z.object({ reason: reasonInputSchema });

interface PassFormProps {
  target: PassTarget;
  description: string | undefined;
  /** Resolves to whether the pass was spent. */
  onConfirm: (reason: string) => Promise<boolean>;
}

export function PassForm({ target, description, onConfirm }: PassFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const now = useCurrentInstant(millisecondsInMinute);
  const balance = getPassBalance(useAtomValue(storedStateAtom), now);
  const isAvailable = balance.status === "available";
  const hasLargeText = useWindowDimensions().fontScale > MAX_TITLE_SCALE;
  // Each of these takes a large part of a small screen.
  const isCompact =
    useIsKeyboardVisible() || hasLargeText || balance.status === "unreadable";
  const reportInput = useInteractionReporter();
  const { countdown, startCountdown, cancelCountdown } = useHoldCountdown();
  const { control, trigger, clearErrors } = useForm({
    defaultValues: { reason: "" },
    resolver: standardSchemaResolver(passFormSchema),
  });
  const { field, fieldState } = useController({ control, name: "reason" });
  const { discardDialog, leaveScreen } = useDiscardGuard(fieldState.isDirty);

  // A touch that moves would start the swipe back, which cancels the hold.
  const isCounting = countdown !== undefined;
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isCounting }),
    [isCounting, navigation],
  );

  function changeReason(reason: string) {
    reportInput();
    cancelCountdown();
    clearErrors();
    field.onChange(reason);
  }

  async function confirmPass() {
    const isSpent = await onConfirm(field.value);
    // The navigator of a ringing target unmounts together with Ringing.
    if (isSpent && target.kind === "session") {
      leaveScreen();
    }
  }

  function startHold(mode: CountdownMode) {
    reportInput();
    // The form validates asynchronously, which could start a hold after its release.
    if (reasonInputSchema.safeParse(field.value).success) {
      haptics.trigger("selection");
      startCountdown(mode, confirmPass);
    } else {
      haptics.trigger("error");
      void trigger("reason", { shouldFocus: true });
    }
  }

  return (
    <StackScreen
      title={t("passes.title")}
      onBack={navigation.goBack}
      // Outside the scroll view, which would take over the touch of the hold.
      footer={
        <HoldButton
          countdown={countdown}
          disabled={!isAvailable}
          compact={isCompact}
          onStart={startHold}
          onCancel={cancelCountdown}
        />
      }
    >
      <StorageBanner />
      <Column gap="lg">
        <PassSummary
          balance={balance}
          description={description}
          compact={isCompact}
        />
        {isAvailable ? (
          <TextField
            multiline
            ref={field.ref}
            label={t("passes.reason.label")}
            placeholder={t("passes.reason.placeholder")}
            maxLength={MAX_REASON_LENGTH}
            value={field.value}
            error={formatFieldError(fieldState.error)}
            onChangeText={changeReason}
          />
        ) : (
          <NoPassAdvice target={target} />
        )}
      </Column>
      {discardDialog}
    </StackScreen>
  );
}
