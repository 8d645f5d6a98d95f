// Usage: npm run test:soak -- [--days 100000] [--seed 20270111]

import { fork } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";

import {
  assertInvariants,
  assertOpenEqualsClosed,
  DEFAULT_SEED,
} from "./properties";
import { Statistics } from "./Statistics";

const PROCESS_COUNT = 2;
const SCENARIOS_PER_BATCH = 150;

const { values: options } = parseArgs({
  options: {
    days: { type: "string", default: "100000" },
    seed: { type: "string", default: String(DEFAULT_SEED) },
    shard: { type: "string" },
  },
});

/** Each batch has its own seed, so that a failure is reproduced without the earlier ones. */
async function runShard(shardIndex: number): Promise<void> {
  const statistics = new Statistics();
  const dayCount = Number(options.days) / PROCESS_COUNT;
  let seed = Number(options.seed) + shardIndex;
  while ((statistics.counts.days ?? 0) < dayCount) {
    try {
      await assertInvariants(seed, SCENARIOS_PER_BATCH, statistics);
      await assertOpenEqualsClosed(seed, 1, statistics);
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    }
    console.log(`seed ${seed}: ${statistics.counts.days} of ${dayCount} days`);
    seed += PROCESS_COUNT;
  }
  process.send?.(statistics.counts);
}

async function runAllShards(): Promise<void> {
  const statistics = new Statistics();
  await Promise.all(
    Array.from({ length: PROCESS_COUNT }, async (_value, shardIndex) => {
      const child = fork(__filename, [
        ...process.argv.slice(2),
        `--shard=${shardIndex}`,
      ]);
      child.on("message", (counts: Statistics["counts"]) => {
        Object.entries(counts).forEach(([name, count]) =>
          statistics.add(name, Math.round(count)),
        );
      });
      const [exitCode] = await once(child, "close");
      if (exitCode !== 0) {
        process.exitCode = 1;
      }
    }),
  );
  console.table(Object.fromEntries(Object.entries(statistics.counts).sort()));
  console.log(
    `${process.exitCode ? "Failed" : "Passed"} in ${Math.round(process.uptime())} s`,
  );
}

void (options.shard ? runShard(Number(options.shard)) : runAllShards());
