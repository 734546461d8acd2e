import { expect, test } from "@playwright/test";
import { runSimulation } from "./simulation/runSimulation";
import { createMember, getApiUrl } from "./support/api";

const operationCount = Number(process.env.SIMULATION_OPERATIONS ?? 500);
const seed = process.env.SIMULATION_SEED ?? "1";

test("three devices converge under faults and lose no edit", async () => {
  test.setTimeout(120_000 + operationCount * 500);
  const member = await createMember();

  const { violations, counts } = await runSimulation({
    serverUrl: getApiUrl(),
    member,
    seed,
    operationCount,
  });

  console.log(`Seed ${seed}, ${operationCount} operations: ${JSON.stringify(counts)}`);
  expect(violations).toEqual([]);
  for (const name of ["lostReply", "expiredToken", "crash", "earlierVersion"]) {
    expect(counts[name], `count of ${name}`).toBeGreaterThan(0);
  }
});
