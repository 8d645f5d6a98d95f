/** The UIDs of the tags that the simulated phone can scan. */
export const SAMPLE_TAG_UIDS = {
  Hall: "04A224B2C35E80",
  Desk: "04D35C1A9F6B81",
  Unknown: "04FF10E7722C90",
  "Random UID": "08A1B2C3",
};
