// SIMULATION_SEED_COUNT and SIMULATION_FIRST_SEED choose the seeds. A test's title names its seed.
import { setUpScratchDatabase } from '../support/scratchDatabase';
import { setUpServerProcesses } from '../support/serverProcesses';
import { setUpTestApi } from '../support/testApi';
import { findViolations } from './findViolations';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const databaseUrl = setUpScratchDatabase();
// This API only creates and inspects each organization. The tablets talk to the two processes.
const api = setUpTestApi(databaseUrl);
const startServer = setUpServerProcesses(databaseUrl);
let servers;

beforeAll(async () => {
    servers = await Promise.all([startServer(), startServer()]);
});

// The processes and the tablets read the system clock.
beforeEach(() => api.setNow(new Date()));

// The recorded calls of React Native's mocks would keep every store in memory.
afterEach(() => jest.clearAllMocks());

const takeServerErrors = () =>
    servers
        .flatMap(({ logEntries }) => logEntries.splice(0))
        .filter(({ msg }) => msg === 'request failed');

test.each(SEEDS)('every invariant holds with seed %i', async (seed) => {
    const violations = await runSimulation({ api, servers, seed }, findViolations);

    expect({ ...violations, serverErrors: takeServerErrors() }).toEqual({ serverErrors: [] });
});
