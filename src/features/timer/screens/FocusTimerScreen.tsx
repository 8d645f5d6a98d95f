import type { ScreenProps } from "../../../hooks/routes";
import { FinishedTimerView } from "../components/FinishedTimerView";
import { RunningTimerView } from "../components/RunningTimerView";
import { TimerSetupView } from "../components/TimerSetupView";
import { useTimerPhase } from "../hooks/useTimerPhase";

export function FocusTimerScreen({ navigation }: ScreenProps<"FocusTimer">) {
  const { runningSession, expiredSession, clearExpiredSession } =
    useTimerPhase();
  const closeScreen = () => navigation.goBack();

  if (runningSession) {
    return <RunningTimerView session={runningSession} onClose={closeScreen} />;
  }
  return expiredSession ? (
    <FinishedTimerView
      session={expiredSession}
      onRestart={clearExpiredSession}
      onClose={closeScreen}
    />
  ) : (
    <TimerSetupView onClose={closeScreen} />
  );
}
