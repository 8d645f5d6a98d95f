export const RESTRICTION_NAMES = [
  "denyRemoval",
  "denyInstall",
  "denyPurchases",
  "denyMature",
] as const;
