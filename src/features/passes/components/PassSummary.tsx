import { useTranslation } from "react-i18next";

import type { PassBalance } from "../../../core/passes/passBalance";
import { useFormatters } from "../../../hooks/useFormatters";
import { Headline } from "../../../ui/Headline";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";

const TICKET_SIZE = 48;

function Tickets({ allowance, remainingCount }: PassBalance) {
  // An allowance of 0 shows one empty ticket instead of an empty row.
  return (
    <Row justify="center">
      {Array.from({ length: Math.max(allowance, 1) }, (_, index) => (
        <Icon
          key={index}
          size={TICKET_SIZE}
          name={index < remainingCount ? "ticket" : "ticket-outline"}
          color={index < remainingCount ? "wakeGraphic" : "outlineVariant"}
        />
      ))}
    </Row>
  );
}

interface PassSummaryProps {
  balance: PassBalance;
  /** What a pass would end. */
  description: string | undefined;
  /** Omits the tickets. */
  compact: boolean;
}

export function PassSummary({
  balance,
  description,
  compact,
}: PassSummaryProps) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { status, remainingCount, renewsAt } = balance;
  const { title, message } =
    status === "available"
      ? {
          title: t(
            `passes.remaining.${remainingCount === 1 ? "single" : "multiple"}`,
            { passCount: remainingCount },
          ),
          message: description,
        }
      : {
          title: t(`passes.${status}.title`, {
            date: formatMonthDay(renewsAt),
          }),
          message: t(`passes.${status}.message`),
        };
  return (
    <Column gap="xs">
      {!compact && <Tickets {...balance} />}
      <Headline title={title} message={message} />
    </Column>
  );
}
