/** Random desk work on several tablets under faults, for the fake server and for the real one. */
import { AxiosError } from 'axios';
import type { AxiosAdapter } from 'axios';
import fc from 'fast-check';

import { getNow } from '../connection/clock';
import type { StoreDependencies } from '../dependencies';
import { addGuests, checkOutVisit, recordVisit, reopenVisit } from '../queue/desk-writes';
import { confirmWrite } from '../queue/resolve-writes';
import { selectUnconfirmedWrites } from '../queue/queue-selectors';
import type { WriteOutcome } from '../queue/queued-write';
import { selectVisits } from '../visits/visit-selectors';
import { startTestTablet } from './test-tablet';
import type { TestTablet } from './test-tablet';
import { buildDraft } from './visit-draft';

const TABLET_COUNT = 3;
const SLOW_RESPONSE_MS = 2_000;
const DRAIN_STEP_MS = 1_000;
const MAX_DRAIN_STEP_COUNT = 600;

const FAULTS = ['none', 'noNetwork', 'lostRequest', 'lostResponse', 'slowResponse'] as const;
const WRITE_ACTIONS = ['admit', 'admit', 'admit', 'addGuest', 'checkOut', 'reopen'] as const;

type Fault = (typeof FAULTS)[number];
type WriteAction = (typeof WRITE_ACTIONS)[number];

const stepArbitrary = fc.record({
  tabletIndex: fc.nat(TABLET_COUNT - 1),
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...WRITE_ACTIONS) },
    { weight: 3, arbitrary: fc.constantFrom(...FAULTS) },
    { weight: 1, arbitrary: fc.constant('restart' as const) },
  ),
  /** Selects the pass or the visit. The range is small so that tablets collide. */
  targetIndex: fc.nat(29),
  pauseMs: fc.constantFrom(0, 0, 100, 1_000, 3_000),
});

export const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 60 });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const generateScenario = (seed: number): Step[] =>
  fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true }).flat();

export interface ScenarioEnvironment {
  createDependencies: () => Promise<
    Omit<StoreDependencies, 'connectivity'> & { httpAdapter: AxiosAdapter }
  >;
  /** Brings a started tablet to the point where it can admit. */
  prepareTablet?: (tablet: TestTablet) => Promise<void>;
  wait: (durationMs: number) => Promise<void>;
}

export interface AttemptedWrite {
  id: string;
  action: WriteAction;
  visitId: string;
  /** What the agent was told. It stays `interrupted` when the app was killed first. */
  outcome: WriteOutcome['status'] | 'interrupted';
}

async function startFaultyTablet(environment: ScenarioEnvironment) {
  const dependencies = await environment.createDependencies();
  let fault: Fault = 'none';
  let lastId = '';

  const httpAdapter: AxiosAdapter = async (config) => {
    const requestFault = fault;
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (requestFault === 'noNetwork' || requestFault === 'lostRequest') throw networkError;
    const response = dependencies.httpAdapter(config);
    await response.catch(() => undefined);
    if (requestFault === 'lostResponse') throw networkError;
    if (requestFault === 'slowResponse') {
      await new Promise<void>((resolve) =>
        dependencies.clock.startTimer(resolve, SLOW_RESPONSE_MS),
      );
    }
    return response;
  };

  const generateId = () => (lastId = dependencies.generateId());
  const tablet = await startTestTablet({ ...dependencies, httpAdapter, generateId });
  await environment.prepareTablet?.(tablet);

  function setFault(newFault: Fault): void {
    fault = newFault;
    tablet.setNetwork(newFault !== 'noNetwork');
  }

  return { tablet, setFault, getLastId: () => lastId };
}

type FaultyTablet = Awaited<ReturnType<typeof startFaultyTablet>>;

function createWrite(tablet: TestTablet, action: WriteAction, targetIndex: number) {
  if (action === 'admit') {
    const nowMs = tablet.dispatch(getNow()).getTime();
    return { thunk: recordVisit(buildDraft({ docNumber: `PNR${targetIndex}` }, {}, nowMs)) };
  }
  const state = action === 'reopen' ? 'closed' : 'open';
  const visits = tablet.select(selectVisits).filter((visit) => visit.state === state);
  const visitId = visits[targetIndex % visits.length]?.id;
  if (!visitId) return null;
  const thunks = {
    addGuest: addGuests({ visitId, guestsPaid: 1, guestFeeType: 'billedToPartner' }),
    checkOut: checkOutVisit(visitId),
    reopen: reopenVisit(visitId),
  };
  return { thunk: thunks[action], visitId };
}

/** Does not wait for the outcome, so that later steps can interrupt the write. */
function startWrite({ getLastId, tablet }: FaultyTablet, action: WriteAction, targetIndex: number) {
  const write = createWrite(tablet, action, targetIndex);
  if (!write) return [];
  const outcome = tablet.dispatch(write.thunk);
  const id = getLastId();
  const attempt: AttemptedWrite = {
    id,
    action,
    visitId: write.visitId ?? id,
    outcome: 'interrupted',
  };
  void outcome.then(({ status }) => (attempt.outcome = status));
  return [attempt];
}

/** Ends all faults and answers "yes" to each unconfirmed write, until every queue is empty. */
async function drainQueues(tablets: FaultyTablet[], { wait }: ScenarioEnvironment): Promise<void> {
  tablets.forEach(({ setFault }) => setFault('none'));
  const listWrites = () =>
    tablets.flatMap(({ tablet }) => tablet.select((state) => state.queue.writes));

  for (let stepIndex = 0; stepIndex < MAX_DRAIN_STEP_COUNT; stepIndex += 1) {
    await wait(DRAIN_STEP_MS);
    if (listWrites().length === 0) return;
    for (const { tablet } of tablets) {
      tablet
        .select(selectUnconfirmedWrites)
        .forEach(({ id }) => void tablet.dispatch(confirmWrite(id)));
    }
  }
  const remaining = listWrites().map(({ kind, rejection, status }) => ({
    kind,
    rejection,
    status,
  }));
  throw new Error(`The queues did not drain: ${JSON.stringify(remaining)}`);
}

export async function runScenario(
  steps: Step[],
  environment: ScenarioEnvironment,
): Promise<AttemptedWrite[]> {
  const tablets = await Promise.all(
    Array.from({ length: TABLET_COUNT }, () => startFaultyTablet(environment)),
  );
  const attempts: AttemptedWrite[] = [];
  try {
    for (const { action, pauseMs, tabletIndex, targetIndex } of steps) {
      const faultyTablet = tablets[tabletIndex]!;
      const writeAction = WRITE_ACTIONS.find((name) => name === action);
      const fault = FAULTS.find((name) => name === action);
      if (writeAction) attempts.push(...startWrite(faultyTablet, writeAction, targetIndex));
      else if (fault) faultyTablet.setFault(fault);
      else await faultyTablet.tablet.restart();
      await environment.wait(pauseMs);
    }
    await drainQueues(tablets, environment);
  } finally {
    tablets.forEach(({ tablet }) => tablet.kill());
  }
  return attempts;
}
