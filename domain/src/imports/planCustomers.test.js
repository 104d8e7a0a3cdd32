import { analyzeLines } from '../../../test/support/importAnalysis.js';

const STATE = { customers: [{ name: 'Acme' }] };

test('merges rows that repeat a customer, with a contact from each', () => {
    const { customers, contacts } = analyzeLines('customers', [
        'Company|Contact',
        'Acme|Ann',
        'Acme|Ben',
    ]);

    expect(customers).toHaveLength(1);
    expect(contacts).toMatchObject([{ name: 'Ann' }, { name: 'Ben' }]);
});

test('builds the address from its columns, without NULL cells', () => {
    const { customers } = analyzeLines('customers', [
        'Name|Street|City|State|Zip',
        'Acme|1 High St|Leeds|NULL|LS1',
    ]);

    expect(customers[0].address).toBe('1 High St\nLeeds LS1');
});

test('reports a number that Excel saved in scientific notation', () => {
    const { errors } = analyzeLines('customers', ['Name|VAT', 'Acme|1.23457E+11']);

    expect(errors).toMatchObject([
        { column: 'VAT', message: expect.stringContaining('Digits may be missing') },
    ]);
});

test('returns an existingRecords question for a stored customer’s name', () => {
    const { questions } = analyzeLines('customers', ['Name', 'ACME'], { state: STATE });

    expect(questions).toMatchObject([{ option: 'existingRecords', answer: null }]);
});

test('omits a stored customer when existingRecords is "skip"', () => {
    const { customers } = analyzeLines('customers', ['Name', 'Acme', 'Bolt'], {
        state: STATE,
        existingRecords: 'skip',
    });

    expect(customers).toMatchObject([{ name: 'Bolt' }]);
});

test('maps no contact column for a role that cannot create contacts', () => {
    const state = { membership: { role: 'accountant' } };

    expect(analyzeLines('customers', ['Company|Contact', 'Acme|Ann'], { state }).mapping).toEqual({
        name: 0,
    });
});
