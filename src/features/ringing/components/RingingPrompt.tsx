import { useAtomValue } from "jotai";
import { Trans, useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { formatList } from "../../../core/i18n/formatList";
import type { Occurrence } from "../../../models/Occurrence";
import { AppText } from "../../../ui/AppText";

function DockNames({ dockIds }: { dockIds: string[] }) {
  const { t } = useTranslation();
  const docks = useAtomValue(docksAtom);
  const acceptsAnyDock = dockIds.length === 0;
  const names = docks
    .filter(({ id }) =>
      acceptsAnyDock ? docks.length === 1 : dockIds.includes(id),
    )
    .map(({ name }) => name);
  const fallback = t(acceptsAnyDock ? "ringing.anyDock" : "commands.anyDock");
  return (
    <AppText variant="bodyLarge" weight="semiBold">
      {formatList(names, "disjunction") || fallback}
    </AppText>
  );
}

/** Says what ends `occurrence`. */
export function RingingPrompt({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const { source, requireDock, acceptedDockIds } = occurrence;
  return (
    <AppText centered variant="bodyLarge">
      {requireDock ? (
        // A component, because Trans would parse markup in an interpolated name.
        <Trans
          i18nKey={`ringing.goToDock.${source}`}
          components={{ dockNames: <DockNames dockIds={acceptedDockIds} /> }}
        />
      ) : (
        t(`ringing.plainPrompt.${source}`)
      )}
    </AppText>
  );
}
