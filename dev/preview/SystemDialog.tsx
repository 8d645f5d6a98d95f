import type { ReactNode } from "react";

interface SystemDialogProps {
  title: string;
  message?: string;
  variant: "alert" | "sheet";
  children: ReactNode;
}

export function SystemDialog({
  title,
  message,
  variant,
  children,
}: SystemDialogProps) {
  return (
    <div className="scrim">
      <div role="dialog" aria-label={title} className={`dialog ${variant}`}>
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        {children}
      </div>
    </div>
  );
}
