import { createFakeDatabase } from '@test/fakes/database';
import { readBackupV1 } from '@test/fixtures/backupV1';

import { deleteFamilyTables, insertFamilyTables } from '../familyTables';
import { prepareDatabase } from '../prepareDatabase';
import { runTransaction } from '../sql';

function createFixtureDatabase() {
  const database = createFakeDatabase();
  prepareDatabase(database);
  runTransaction(database, () => insertFamilyTables(database, readBackupV1().tables));
  return database;
}

function updateFixture(tableName: string, rowId: string, assignments: string): void {
  createFixtureDatabase().runSync(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [rowId]);
}

it.each([
  ['payment for a claim', 'transactions', 'mia-1', "type = 'chore_payment', claimId = 'claim-approved'"],
  ['void of a transaction', 'transactions', 'mia-1', "type = 'void', voidsId = 'mia-2'"],
  ['interest row on a day', 'transactions', 'mia-8', "occurredOn = '2027-01-04'"],
  ['allowance on a day', 'transactions', 'mia-8', "type = 'allowance'"],
  ['use of a sequence', 'transactions', 'mia-2', 'sequence = 1'],
  ['active claim by a child', 'claims', 'claim-claimed', "occurrenceDate = '2027-01-05'"],
])('refuses a second %s', (_, tableName, rowId, assignments) => {
  expect(() => updateFixture(tableName, rowId, assignments)).toThrow('UNIQUE constraint failed');
});

it.each([
  ['a negative balance', 'children', 'mia', 'balanceCents = -1'],
  ['a balance above the maximum', 'children', 'mia', 'balanceCents = 10000000000'],
  ['a rate above 100%', 'children', 'mia', 'annualRateBasisPoints = 10001'],
  ['a remainder of a whole cent', 'children', 'mia', 'interestRemainderMicro = 1000000'],
  ['a zero amount', 'transactions', 'mia-1', 'amountCents = 0'],
  ['a negative deposit', 'transactions', 'mia-1', 'amountCents = -1'],
  ['a positive withdrawal', 'transactions', 'mia-7', 'amountCents = 1'],
  ['a payment without a claim', 'transactions', 'mia-6', 'claimId = NULL'],
  ['a void without an original', 'transactions', 'mia-3', 'voidsId = NULL'],
  ['a zero reward', 'chores', 'dog', 'rewardCents = 0'],
  ['an invoice without an amount', 'claims', 'claim-claimed', "state = 'invoiced'"],
  ['an approval without a payment', 'claims', 'claim-invoiced', "state = 'approved'"],
  ['a purchase without a withdrawal', 'goals', 'goal-saving', "state = 'purchased'"],
])('refuses %s', (_, tableName, rowId, assignments) => {
  expect(() => updateFixture(tableName, rowId, assignments)).toThrow('CHECK constraint failed');
});

it.each([
  ['transactions', 'childId', 'mia-1'],
  ['transactions', 'claimId', 'mia-6'],
  ['transactions', 'voidsId', 'mia-3'],
  ['claims', 'choreId', 'claim-claimed'],
  ['claims', 'transactionId', 'claim-approved'],
  ['goals', 'transactionId', 'goal-purchased'],
])('refuses a dangling %s.%s', (tableName, column, rowId) => {
  expect(() => updateFixture(tableName, rowId, `${column} = 'missing'`)).toThrow('FOREIGN KEY constraint failed');
});

it('refuses a fraction of a cent', () => {
  expect(() => updateFixture('transactions', 'mia-1', 'amountCents = 1.5')).toThrow('cannot store REAL value');
});

it('refuses a second family', () => {
  const source = `INSERT INTO family VALUES ('second', 'Lee', '$', 0, 'system', '2027-01-03', NULL, '2027-01-04')`;

  expect(() => createFixtureDatabase().execSync(source)).toThrow('UNIQUE constraint failed');
});

it('empties every table of the schema in deleteFamilyTables', () => {
  const database = createFixtureDatabase();

  runTransaction(database, () => deleteFamilyTables(database));

  const tables = database.getAllSync<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`, []);
  expect(tables.flatMap(({ name }) => database.getAllSync(`SELECT * FROM ${name}`, []))).toEqual([]);
});
