/** A number and the unit that is drawn smaller beside it, such as "6:30" "AM". */
export interface FigurePart {
  value: string;
  unit?: string;
}

export function joinFigureParts(parts: FigurePart[]): string {
  return parts
    .map(({ value, unit }) => (unit ? `${value} ${unit}` : value))
    .join(" ");
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
