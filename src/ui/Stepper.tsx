import type { ReactNode } from "react";

import { IconButton } from "./IconButton";
import { Row } from "./layout";

interface StepperProps {
  /** The current value, drawn between the two buttons. */
  children: ReactNode;
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onDecrement: () => void;
  onIncrement: () => void;
}

export function Stepper({
  children,
  decrementLabel,
  incrementLabel,
  canDecrement,
  canIncrement,
  onDecrement,
  onIncrement,
}: StepperProps) {
  return (
    <Row gap="md" justify="space-between">
      <IconButton
        icon="minus"
        variant="tonal"
        accessibilityLabel={decrementLabel}
        disabled={!canDecrement}
        onPress={onDecrement}
      />
      {children}
      <IconButton
        icon="plus"
        variant="tonal"
        accessibilityLabel={incrementLabel}
        disabled={!canIncrement}
        onPress={onIncrement}
      />
    </Row>
  );
}
