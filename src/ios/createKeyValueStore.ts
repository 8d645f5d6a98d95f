import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "../core/platform/KeyValueStore";

/** Names the database file. Changing it orphans every user's data. */
const DATABASE_NAME = "daydock";

export function createKeyValueStore(): KeyValueStore {
  // Unlike the library's default store, a named one writes in one transaction.
  return createAsyncStorage(DATABASE_NAME);
}
