// As with the day counts, triggers keep each worker's payments added up, so that no balance reads ten years of them.

const addPayment = (row: 'NEW' | 'OLD', sign: '+' | '-'): string => `
  INSERT INTO paymentSums VALUES (${row}.workerId, ${sign}${row}.amountPaise)
  ON CONFLICT DO UPDATE SET amountPaise = amountPaise + excluded.amountPaise;
  DELETE FROM paymentSums WHERE workerId = ${row}.workerId AND amountPaise = 0;`

export const PAYMENT_SUMS = `
CREATE TABLE paymentSums (workerId TEXT PRIMARY KEY, amountPaise INTEGER NOT NULL) STRICT, WITHOUT ROWID;

CREATE TRIGGER paymentAdded AFTER INSERT ON workerPayments BEGIN ${addPayment('NEW', '+')} END;
CREATE TRIGGER paymentChanged AFTER UPDATE ON workerPayments BEGIN ${addPayment('OLD', '-')} ${addPayment('NEW', '+')} END;
CREATE TRIGGER paymentRemoved AFTER DELETE ON workerPayments BEGIN ${addPayment('OLD', '-')} END;
`
