import seedrandom from 'seedrandom';

/** A repeatable source of random values for demo data, tests and benchmarks. */
export const createRandomGenerator = (seed) => {
    const getNumber = seedrandom(String(seed));
    const getInteger = (min, max) => min + Math.floor(getNumber() * (max - min + 1));
    const pickItem = (items) => items[getInteger(0, items.length - 1)];
    return { getNumber, getInteger, pickItem };
};
