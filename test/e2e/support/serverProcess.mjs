// Serves the preview on a free port, sends its URL to the parent process, and
// exits when the parent disconnects.
import { rm } from "node:fs/promises";
import { join } from "node:path";

import { createServer } from "vite";

const projectDirectory = join(import.meta.dirname, "../../..");
// Concurrent servers must not share a dependency cache.
const cacheDir = join(
  projectDirectory,
  `node_modules/.vite-e2e-${process.pid}`,
);

const server = await createServer({
  configFile: join(projectDirectory, "dev/vite.config.mts"),
  cacheDir,
  logLevel: "error",
  // An edit during a run must not reload the page.
  server: { port: 0, hmr: false, watch: { ignored: () => true } },
});

process.on("disconnect", async () => {
  await rm(cacheDir, { recursive: true, force: true });
  process.exit();
});

await server.listen();
process.send(server.resolvedUrls.local[0]);
