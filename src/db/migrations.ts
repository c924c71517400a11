const INITIAL_SCHEMA = `
CREATE TABLE family (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  currencySymbol TEXT NOT NULL,
  weekStart INTEGER NOT NULL CHECK (weekStart BETWEEN 0 AND 6),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  lastAccrualDate TEXT NOT NULL,
  lastExportDate TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE UNIQUE INDEX family_single_row ON family ((id IS NOT NULL));

CREATE TABLE children (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  avatar TEXT NOT NULL,
  color TEXT NOT NULL,
  annualRateBasisPoints INTEGER NOT NULL CHECK (annualRateBasisPoints BETWEEN 0 AND 10000),
  allowanceFreq TEXT NOT NULL CHECK (allowanceFreq IN ('none', 'weekly', 'monthly')),
  allowanceAmountCents INTEGER NOT NULL CHECK (allowanceAmountCents >= 0),
  allowanceDay INTEGER NOT NULL CHECK (allowanceDay BETWEEN 0 AND 28),
  lastAllowanceDate TEXT NOT NULL,
  skippedAllowanceCount INTEGER NOT NULL CHECK (skippedAllowanceCount >= 0),
  skippedAllowanceCents INTEGER NOT NULL CHECK (skippedAllowanceCents >= 0),
  balanceCents INTEGER NOT NULL CHECK (balanceCents BETWEEN 0 AND 9999999999),
  interestRemainderMicro INTEGER NOT NULL CHECK (interestRemainderMicro BETWEEN 0 AND 999999),
  lastSeenSequence INTEGER NOT NULL CHECK (lastSeenSequence >= 0),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE chores (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  emoji TEXT NOT NULL,
  rewardCents INTEGER NOT NULL CHECK (rewardCents BETWEEN 1 AND 999999),
  assignmentMode TEXT NOT NULL CHECK (assignmentMode IN ('all', 'specific', 'rotation')),
  assignees TEXT NOT NULL CHECK (json_type(assignees) = 'array'),
  startDate TEXT NOT NULL,
  recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekly', 'biweekly', 'monthly')),
  weekdays TEXT NOT NULL CHECK (json_type(weekdays) = 'array'),
  maxClaims INTEGER NOT NULL CHECK (maxClaims BETWEEN 1 AND 10),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE skipped_occurrences (
  choreId TEXT NOT NULL REFERENCES chores (id),
  occurrenceDate TEXT NOT NULL,
  PRIMARY KEY (occurrenceDate, choreId)
) STRICT;

CREATE TABLE claims (
  id TEXT PRIMARY KEY,
  choreId TEXT NOT NULL REFERENCES chores (id),
  childId TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
  occurrenceDate TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('claimed', 'invoiced', 'approved', 'rejected', 'cancelled')),
  invoiceNote TEXT NOT NULL,
  rejectReason TEXT NOT NULL,
  invoicedAmountCents INTEGER CHECK (invoicedAmountCents > 0),
  invoicedAt TEXT,
  decidedAt TEXT,
  transactionId TEXT REFERENCES transactions (id) DEFERRABLE INITIALLY DEFERRED,
  CHECK (state IN ('claimed', 'cancelled') OR (invoicedAmountCents IS NOT NULL AND invoicedAt IS NOT NULL)),
  CHECK ((state = 'approved') = (transactionId IS NOT NULL))
) STRICT;

CREATE UNIQUE INDEX claims_one_active ON claims (occurrenceDate, choreId, childId) WHERE state <> 'cancelled';
CREATE UNIQUE INDEX claims_by_transaction ON claims (transactionId) WHERE transactionId IS NOT NULL;
CREATE INDEX claims_by_child ON claims (childId, state, decidedAt);
CREATE INDEX claims_by_chore ON claims (choreId);
CREATE INDEX claims_invoiced ON claims (invoicedAt) WHERE state = 'invoiced';

CREATE TABLE transactions (
  id TEXT PRIMARY KEY,
  childId TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL CHECK (sequence > 0),
  type TEXT NOT NULL CHECK (type IN ('deposit', 'withdrawal', 'allowance', 'chore_payment', 'interest', 'void')),
  amountCents INTEGER NOT NULL CHECK (amountCents <> 0),
  note TEXT NOT NULL,
  claimId TEXT REFERENCES claims (id) DEFERRABLE INITIALLY DEFERRED,
  voidsId TEXT REFERENCES transactions (id) DEFERRABLE INITIALLY DEFERRED,
  occurredOn TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  UNIQUE (childId, sequence),
  CHECK (type = 'void' OR (type = 'withdrawal') = (amountCents < 0)),
  CHECK ((type = 'chore_payment') = (claimId IS NOT NULL)),
  CHECK ((type = 'void') = (voidsId IS NOT NULL))
) STRICT;

CREATE UNIQUE INDEX transactions_one_payment ON transactions (claimId) WHERE claimId IS NOT NULL;
CREATE UNIQUE INDEX transactions_one_void ON transactions (voidsId) WHERE voidsId IS NOT NULL;
CREATE UNIQUE INDEX transactions_one_accrual ON transactions (childId, type, occurredOn)
  WHERE type IN ('interest', 'allowance');
CREATE INDEX transactions_by_date ON transactions (childId, occurredOn, type, amountCents);

CREATE TABLE snapshots (
  childId TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  balanceCents INTEGER NOT NULL CHECK (balanceCents >= 0),
  PRIMARY KEY (childId, date)
) STRICT;

CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  childId TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  emoji TEXT NOT NULL,
  priceCents INTEGER NOT NULL CHECK (priceCents > 0),
  state TEXT NOT NULL CHECK (state IN ('saving', 'requested', 'declined', 'purchased')),
  declineReason TEXT NOT NULL,
  transactionId TEXT UNIQUE REFERENCES transactions (id) DEFERRABLE INITIALLY DEFERRED,
  createdAt TEXT NOT NULL,
  CHECK ((state = 'purchased') = (transactionId IS NOT NULL))
) STRICT;
`;

/** Append only: `PRAGMA user_version` holds the number of entries that a database has applied. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
