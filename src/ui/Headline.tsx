import { AppText } from "./AppText";
import { Column } from "./layout";

interface HeadlineProps {
  title: string;
  message?: string;
}

/** A centered heading with an optional explanation. */
export function Headline({ title, message }: HeadlineProps) {
  return (
    <Column gap="xs">
      <AppText centered role="heading" variant="headline">
        {title}
      </AppText>
      {message ? (
        <AppText centered color="onSurfaceVariant">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}
