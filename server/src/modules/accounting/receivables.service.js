// The reports that are built from invoices, each reconciled to its account in the ledger.
import { sumAmountColumns } from '@firmstead/domain/accounting/accountOutline';
import { AGEING_BUCKETS } from '@firmstead/domain/accounting/ageing';
import { pickFields, sumField } from '@firmstead/domain/objects';
import { customerRepository } from '../crm/customers.repository.js';
import { getSystemAccountIds } from './accounts.repository.js';
import { sumNetDebit } from './ledger.repository.js';
import {
    findCustomerMovements,
    sumAgedBalances,
    sumCustomerBalanceBefore,
    sumSalesByTaxRate,
} from './receivables.repository.js';
import { getReportPeriod, sumOpeningNetDebit } from './reportRows.service.js';

/** `otherPostings` is what entries without an invoice have posted to Receivables. */
export const getReceivablesAgeing = async (context, { to = context.today }) => {
    const { receivables: accountId } = await getSystemAccountIds(context);
    const rows = await sumAgedBalances(context, { to });
    const total = sumField(rows, 'total');
    const accountBalance = await sumNetDebit(context, [accountId], to);
    return {
        to,
        rows,
        bucketTotals: sumAmountColumns(rows, AGEING_BUCKETS.length),
        total,
        accountId,
        accountBalance,
        otherPostings: accountBalance - total,
    };
};

/** `otherPostings` is what manual entries, such as tax payments, have added to Tax payable. */
export const getTaxSummary = async (context, query) => {
    const period = getReportPeriod(context, query);
    const { tax_payable: accountId } = await getSystemAccountIds(context);
    const rows = (await sumSalesByTaxRate(context, period)).map((row) => ({
        ...row,
        net: row.invoicedNet - row.creditedNet,
        tax: row.invoicedTax - row.creditedTax,
    }));
    const totalTax = sumField(rows, 'tax');
    const openingBalance = -(await sumOpeningNetDebit(context, [accountId], period));
    const closingBalance = -(await sumNetDebit(context, [accountId], period.to));
    return {
        ...period,
        rows,
        totalNet: sumField(rows, 'net'),
        totalTax,
        accountId,
        openingBalance,
        otherPostings: closingBalance - openingBalance - totalTax,
        closingBalance,
    };
};

export const getCustomerStatement = async (context, query) => {
    const period = getReportPeriod(context, query);
    const customer = await customerRepository.getRecord(context, query.customerId);
    const openingBalance = await sumCustomerBalanceBefore(context, customer, period.from);
    const agedBalances = await sumAgedBalances(context, { to: period.to, customerId: customer.id });

    let balance = openingBalance;
    const rows = (await findCustomerMovements(context, customer, period)).map((movement) => {
        balance += movement.amount;
        return { ...movement, balance };
    });
    return {
        ...period,
        customer: pickFields(customer, ['id', 'name', 'address', 'taxNumber']),
        openingBalance,
        rows,
        closingBalance: balance,
        bucketTotals: sumAmountColumns(agedBalances, AGEING_BUCKETS.length),
    };
};
