import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { Portal } from "react-native-paper";

import { Column } from "./layout";

const SetOpenCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * Renders dialogs above `children`, and hides `children` from VoiceOver while one is
 * open. Paper's modal hides only its siblings, and inside a portal it has none.
 */
export function DialogHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <Column fill aria-hidden={openCount > 0} collapsable={false}>
          {children}
        </Column>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

/** Renders `children` in the nearest DialogHost, as one open dialog. */
export function DialogPortal({ children }: PropsWithChildren) {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [setOpenCount]);

  return <Portal>{children}</Portal>;
}
