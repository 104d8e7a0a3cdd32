// One member's tablet: the app's real store and write queue, on fake adapters and an unreliable link.
import { createRandomGenerator } from '../../dev/createRandomGenerator';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { selectRecordsById } from '../../src/store/records.selectors';
import { FAST_RETRIES } from '../support/storeFixture';
import { closeStore, openStore, storeSession } from '../support/testStore';
import { startUnreliableLink } from './startUnreliableLink';

// Shorter than a slow request, so that the next step, or a restart, can begin during a write.
const SAVE_TIMEOUT_MS = 25;

export const createSimulatedTablet = async (member, servers, seed) => {
    const device = createFakeDevice({ ...FAST_RETRIES, saveTimeoutMs: SAVE_TIMEOUT_MS });
    const links = [];
    // Every write that has ever been in the queue, by id.
    const acceptedWrites = new Map();
    let store;

    // Each launch has its own link, so that a killed app can send nothing more.
    const connectDevice = async () => {
        const random = createRandomGenerator(`${seed} link ${links.length}`);
        links.push(await startUnreliableLink(servers, random));
        return { ...device, config: { ...device.config, apiUrl: links.at(-1).url } };
    };

    const recordAcceptedWrites = () =>
        Object.values(store.getState().writeQueue.writes).forEach((write) =>
            acceptedWrites.set(write.id, write),
        );

    const launchApp = async () => {
        const connectedDevice = await connectDevice();
        links.at(-1).setMode('unreliable');
        store = await openStore(connectedDevice);
        store.subscribe(recordAcceptedWrites);
    };

    const killApp = () => {
        closeStore(store);
        links.at(-1).setMode('offline');
    };

    await storeSession(await connectDevice(), member);
    await launchApp();

    return {
        member,
        device,
        acceptedWrites,
        // { amount, isConfirmed } for each payment that the member tried to record.
        payments: [],
        random: createRandomGenerator(`${seed} steps`),
        launchApp,
        killApp,
        dispatch: (action) => store.dispatch(action),
        getState: () => store.getState(),
        getRecords: (resourceName) =>
            Object.values(selectRecordsById(store.getState(), resourceName)),
        setNetworkMode: (mode) => links.at(-1).setMode(mode),
        drainNetwork: () => Promise.all(links.map((link) => link.waitUntilDrained())),
        closeNetwork: () => Promise.all(links.map((link) => link.close())),
    };
};
