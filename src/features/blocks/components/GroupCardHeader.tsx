import { useTranslation } from "react-i18next";

import type { GroupStatus } from "../../../core/blocks/groupStatus";
import { formatList } from "../../../core/i18n/formatList";
import { formatSelection } from "../../../core/i18n/formatSelection";
import type { BlockGroup } from "../../../models/BlockGroup";
import { AppText } from "../../../ui/AppText";
import { Icon } from "../../../ui/Icon";
import { IconCircle } from "../../../ui/IconCircle";
import { Column, Row } from "../../../ui/layout";
import { RESTRICTION_NAMES } from "../restrictionNames";

const STATUS_ICONS = {
  blocked: { icon: "shield-lock", tone: "filled" },
  paused: { icon: "pause", tone: "primary" },
  released: { icon: "lock-open-variant-outline", tone: "neutral" },
  idle: { icon: "shield-outline", tone: "neutral" },
  selectionMissing: { icon: "shield-alert-outline", tone: "wake" },
  syncFailed: { icon: "shield-alert-outline", tone: "error" },
} as const;

interface GroupCardHeaderProps {
  group: BlockGroup;
  isDefault: boolean;
  statusKind: GroupStatus["kind"];
}

export function GroupCardHeader({
  group,
  isDefault,
  statusKind,
}: GroupCardHeaderProps) {
  const { t } = useTranslation();
  const selection = formatSelection(group.selection);
  const restrictionNames = formatList(
    RESTRICTION_NAMES.filter((name) => group[name]).map((name) =>
      t(`blocks.card.restrictionNames.${name}`),
    ),
    "disjunction",
  );
  const hasStatusLabel =
    statusKind === "blocked" ||
    statusKind === "paused" ||
    statusKind === "syncFailed";

  return (
    <Row gap="md">
      <IconCircle {...STATUS_ICONS[statusKind]} />
      <Column fill>
        <AppText variant="cardTitle">
          {group.name}
          {isDefault && (
            <AppText variant="secondary">
              {t("blocks.card.defaultSuffix")}
            </AppText>
          )}
        </AppText>
        <AppText variant="secondary">
          {restrictionNames
            ? t("blocks.card.restrictions", { selection, restrictionNames })
            : selection}
        </AppText>
      </Column>
      {hasStatusLabel ? (
        <AppText
          variant="label"
          weight="semiBold"
          // A wider label would break the words of the name beside it.
          maxFontSizeMultiplier={1.2}
          color={statusKind === "syncFailed" ? "error" : "primary"}
        >
          {t(`blocks.status.${statusKind}`)}
        </AppText>
      ) : (
        <Icon name="chevron-right" />
      )}
    </Row>
  );
}
