import type { Selection } from "../../src/models/BlockGroup";

export interface SelectedItems {
  apps: string[];
  categories: string[];
  webDomains: string[];
}

/** The installed apps, by category. */
export const SAMPLE_APPS: Record<string, string[]> = {
  Social: ["Chatter", "Clips", "Photofeed", "Forum", "Pings", "Circles"],
  Entertainment: ["Streamly", "Tunes"],
  Games: ["Gem Drop", "Kart Rush"],
  Productivity: ["Mail", "Notes"],
};

export const SAMPLE_WEB_DOMAINS = ["chatter.example", "clips.example"];

/** Returns what the app picker resolves to. Item names contain no "|" or ",". */
export function createSelection(
  { apps = [], categories = [], webDomains = [] }: Partial<SelectedItems>,
  tokenGeneration = 0,
): Selection {
  return {
    token: [tokenGeneration, apps, categories, webDomains].join("|"),
    applicationCount: apps.length,
    categoryCount: categories.length,
    webDomainCount: webDomains.length,
  };
}

/** A token that is null or of another generation selects nothing. */
export function decodeToken(
  token: string | null,
  tokenGeneration: number,
): SelectedItems {
  const [generation, ...lists] = token?.split("|") ?? [];
  const [apps = [], categories = [], webDomains = []] =
    generation === String(tokenGeneration)
      ? lists.map((list) => list.split(",").filter(Boolean))
      : [];
  return { apps, categories, webDomains };
}
