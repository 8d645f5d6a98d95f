import { useTranslation } from "react-i18next";

import {
  type FigurePart,
  joinFigureParts,
} from "../../../core/i18n/figureParts";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Figure } from "../../../ui/Figure";

interface FigureCardProps {
  title: string;
  /** Null shows a dash. */
  parts: FigurePart[] | null;
}

export function FigureCard({ title, parts }: FigureCardProps) {
  const { t } = useTranslation();
  const valueLabel = parts ? joinFigureParts(parts) : t("stats.noValueLabel");
  return (
    <Card fill accessible aria-label={`${title}, ${valueLabel}`} gap="xs">
      <AppText variant="secondary">{title}</AppText>
      <Figure size="stat" parts={parts ?? [{ value: t("stats.noValue") }]} />
    </Card>
  );
}
