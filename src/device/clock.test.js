import { clock } from './clock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T05:00:00Z') });

    expect(clock.getNow()).toEqual(new Date('2027-01-08T05:00:00Z'));
});
