import { parseCoordinates } from './coordinates.js';

test.each([
    ['23.8103, 90.4125', 23.8103, 90.4125],
    ['23.8103,90.4125', 23.8103, 90.4125],
    ['(23,8103, 90,4125)', 23.8103, 90.4125],
    ['33.86° S, 70.6° W', -33.86, -70.6],
    [' -33.86 −70.6 ', -33.86, -70.6],
])('parseCoordinates reads "%s"', (text, siteLat, siteLng) => {
    expect(parseCoordinates(text)).toEqual({ siteLat, siteLng });
});

test.each(['Dhaka', '23.8103', '23,81', '91, 10', '10, 181'])(
    'parseCoordinates rejects "%s"',
    (text) => {
        expect(parseCoordinates(text)).toBeNull();
    },
);
