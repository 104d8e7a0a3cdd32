-- customers.invoice_count omits drafts, which are counted when read. Creating a draft therefore does
-- not lock its customer's row, and only drafts can be deleted.
DROP FUNCTION subtract_deleted_invoices CASCADE;

CREATE OR REPLACE FUNCTION add_inserted_invoices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_customer_totals(org_id, customer_id, sum(balance), count(*))
    FROM new_invoices WHERE status <> 'draft' GROUP BY org_id, customer_id;
    RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION add_updated_invoices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_customer_totals(org_id, customer_id, sum(balance), sum(invoice_count)) FROM (
        SELECT org_id, customer_id, status, balance, 1 AS invoice_count FROM new_invoices
        UNION ALL
        SELECT org_id, customer_id, status, -balance, -1 FROM old_invoices
    ) AS changes WHERE status <> 'draft' GROUP BY org_id, customer_id;
    RETURN NULL;
END $$;

CREATE INDEX ON invoices (customer_id, org_id) WHERE status = 'draft';

UPDATE customers SET invoice_count = invoice_count - drafts.count
FROM (
    SELECT org_id, customer_id, count(*) FROM invoices WHERE status = 'draft'
    GROUP BY org_id, customer_id
) AS drafts
WHERE customers.org_id = drafts.org_id AND id = customer_id;
