import { GradientFill } from "../../../ui/GradientFill";
import { Screen, type ScreenContentProps } from "../../../ui/Screen";
import { ringingGradientStops } from "../../../ui/theme/colors";

/** Only the "onSurface" and "light" text colors have enough contrast on all of it. */
export function GradientScreen(screenProps: ScreenContentProps) {
  return (
    <Screen
      background={
        <GradientFill direction="vertical" stops={ringingGradientStops} />
      }
      {...screenProps}
    />
  );
}
