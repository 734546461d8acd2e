import { HeadlessApp } from "@dev/headless/headlessApp";
import { createNodeApi } from "@dev/headless/nodeApi";
import { UserFacingError } from "@/api/errors";
import { checkConvergence, checkEdits, checkNumbers } from "./checks";
import { type Fault, type FaultProxy, startFaultProxy } from "./faultProxy";
import { History } from "./history";
import { editQuotation, OPERATION_WEIGHTS, OPERATIONS, type OperationContext } from "./operations";
import { Random } from "./random";

const DEVICE_COUNT = 3;

const FAULT_WEIGHTS: Record<Fault, number> = {
  none: 70,
  droppedRequest: 6,
  delayedRequest: 3,
  lostReply: 8,
  errorBeforeCommit: 4,
  errorAfterCommit: 4,
  expiredToken: 5,
};

interface SimulationOptions {
  serverUrl: string;
  /** A member who has no documents yet. */
  member: { email: string; password: string };
  seed: string;
  operationCount: number;
}

interface SimulationResult {
  violations: string[];
  /** How often each operation, fault and outcome occurred. */
  counts: Record<string, number>;
}

/** Injected faults reach an operation as errors for the user. Any other error is a defect. */
function ignoreUserFacingError(error: unknown): void {
  if (!(error instanceof UserFacingError)) throw error;
}

/** Runs random operations on one member's three devices, then checks the outcome. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationResult> {
  const { serverUrl, member, seed, operationCount } = options;
  const random = new Random(seed);
  const history = new History();
  const counts: Record<string, number> = {};
  const devices: { app: HeadlessApp; proxy: FaultProxy }[] = [];
  let isInjectingFaults = false;
  let markerCount = 0;

  function countEvent(name: string, count = 1): void {
    counts[name] = (counts[name] ?? 0) + count;
  }

  function createContext(app: HeadlessApp): OperationContext {
    return { app, random, history, serverUrl, marker: `e${++markerCount}` };
  }

  async function chooseFault(app: HeadlessApp): Promise<Fault> {
    if (!isInjectingFaults) return "none";
    // A failed storage write stands for the end of the process, which sends nothing more.
    if (app.storage.hasFailed) return "droppedRequest";
    if (random.drawInteger(10) === 0) {
      countEvent("editDuringRequest");
      await editQuotation(createContext(app)).catch(ignoreUserFacingError);
    }
    const fault = random.drawWeightedKey(FAULT_WEIGHTS);
    countEvent(fault === "none" ? "cleanRequest" : fault);
    return fault;
  }

  async function runOperation(observer: HeadlessApp, deviceIndex: number): Promise<void> {
    const { app, proxy } = devices[deviceIndex] as (typeof devices)[number];
    if (random.drawInteger(12) === 0) app.storage.remainingWriteCount = random.drawInteger(6);
    const name = random.drawWeightedKey(OPERATION_WEIGHTS);
    countEvent(name);
    await OPERATIONS[name](createContext(app)).catch(ignoreUserFacingError);
    if (app.storage.hasFailed) {
      countEvent("crash");
      await app.restart();
    }
    if (random.drawInteger(10) === 0) await proxy.deliverDelayedRequests();

    history.observeStates(`Device ${deviceIndex}`, app.workspace.getDocuments("quotations"));
    await observer.workspace.syncNow();
    history.observeStates("The server", observer.workspace.getDocuments("quotations"));
  }

  try {
    const observer = new HeadlessApp(createNodeApi(serverUrl));
    await observer.signIn(member.email, member.password);
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const proxy = await startFaultProxy(serverUrl, () => chooseFault(app));
      const app: HeadlessApp = new HeadlessApp(createNodeApi(proxy.url));
      devices.push({ app, proxy });
      await app.signIn(member.email, member.password);
    }

    isInjectingFaults = true;
    for (let index = 0; index < operationCount; index += 1) {
      await runOperation(observer, random.drawInteger(DEVICE_COUNT));
    }
    isInjectingFaults = false;

    for (const { app, proxy } of devices) {
      app.storage.stopFailing();
      await app.workspace.syncNow();
      await proxy.deliverDelayedRequests();
    }
    const apps = devices.map(({ app }) => app);
    for (const app of [...apps, observer]) await app.workspace.syncNow();

    for (const quotation of observer.workspace.getDocuments("quotations")) {
      countEvent(`${quotation.state}Quotation`);
      countEvent("earlierVersion", quotation.earlierVersionCount);
      countEvent("suffixedNumber", Number(quotation.number.split("-").length > 3));
    }
    const violations = [
      ...history.violations,
      ...checkConvergence(apps, observer),
      ...checkNumbers(observer),
      ...(await checkEdits(observer, history)),
    ];
    return { violations, counts };
  } finally {
    for (const { proxy } of devices) proxy.close();
  }
}
