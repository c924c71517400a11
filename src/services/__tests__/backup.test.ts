import { selectFamilyTables } from '@/db/familyTables';
import { parseBackup } from '@/domain/backup';
import type { ErrorCode } from '@/domain/errors';
import { getLastExportText, pickBackupText } from '@test/backupFiles';
import { addChild, addInvoice, createTestFamily, openAppOn, TEST_PIN } from '@test/builders';
import type { TestPlatform } from '@test/fakes/platform';
import { BACKUP_V1_TEXT, readBackupV1 } from '@test/fixtures/backupV1';
import { matchErrorCode } from '@test/matchers';

import { runAccrual } from '../accrual';
import { exportBackup, importBackup, pickBackup, restoreFamily } from '../backup';
import { getChild, listChildren } from '../children';
import { approveInvoice } from '../claims';
import type { ServiceContext } from '../context';
import { eraseAllData, getFamily } from '../family';
import { verifyPin } from '../pin';
import { getReviewQueue } from '../review';

let context: ServiceContext;
let platform: TestPlatform;

beforeEach(async () => {
  ({ context, platform } = await createTestFamily());
  addChild(context, { name: 'Leo', startingBalanceCents: 700, annualRateBasisPoints: 10_000 });
});

async function importText(text: string, sizeBytes?: number): Promise<void> {
  importBackup(context, await pickBackupText(platform, context, text, sizeBytes));
}

async function exportText(): Promise<string> {
  await exportBackup(context);
  return getLastExportText(platform);
}

describe('export', () => {
  it('restores identical rows, with names in several scripts, after an erase', async () => {
    for (const name of ['Zoë "Z" O’Neil', 'Миша', '美咲', 'ليلى', 'अनन्या', '👨‍👩‍👧']) {
      const childId = addChild(context, { name });
      approveInvoice(context, addInvoice(context, childId, { title: name }).claimId);
    }
    // 100 days of snapshots for seven children span more than one insert batch.
    platform.clock.advanceDays(100);
    runAccrual(context);
    const tables = selectFamilyTables(context.database);
    const text = await exportText();
    await eraseAllData(context);

    await restoreFamily(context, parseBackup(text), TEST_PIN);

    expect(selectFamilyTables(context.database)).toEqual(tables);
  });

  it('writes the version 1 fields and nothing else', async () => {
    await importText(BACKUP_V1_TEXT);
    platform.clock.setNow(new Date('2027-01-06T17:00:00Z'));

    expect(JSON.parse(await exportText())).toEqual(readBackupV1());
  });
});

describe('importing a version 1 file', () => {
  beforeEach(() => importText(BACKUP_V1_TEXT));

  it('replaces the family and its children', () => {
    expect(getFamily(context)).toMatchObject({ name: 'Família Müller', currencySymbol: '€', weekStart: 1 });
    expect(listChildren(context)).toMatchObject([
      { name: 'Mia', balanceCents: 9069, interestRemainderMicro: 60_000 },
      { name: 'ゆき', balanceCents: 500 },
      { name: 'ليلى', balanceCents: 0 },
    ]);
  });

  it('restores the pending decisions', () => {
    expect(getReviewQueue(context)).toMatchObject({
      invoices: [{ choreTitle: 'Wash the dishes', amountCents: 100, invoiceNote: 'できた！' }],
      purchaseRequests: [{ name: 'Stickers', priceCents: 300 }],
    });
  });

  it('continues accrual from the restored dates', () => {
    openAppOn({ context, clock: platform.clock }, '2027-01-07');

    expect(getChild(context, 'mia')).toMatchObject({ balanceCents: 9078, interestRemainderMicro: 129_000 });
  });

  it('keeps the current PIN', async () => {
    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: true });
  });
});

function reverseKeys(_: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF line endings', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(readBackupV1(), null, '\t')],
  ['another key order', JSON.stringify(readBackupV1(), reverseKeys)],
])('imports a file saved again with %s', async (_, text) => {
  await importText(text);

  expect(selectFamilyTables(context.database)).toEqual(readBackupV1().tables);
});

describe('refusals', () => {
  it.each<[string, ErrorCode, string]>([
    ['a truncated file', 'backup_damaged', BACKUP_V1_TEXT.slice(0, 2000)],
    ['a newer version', 'backup_newer_version', BACKUP_V1_TEXT.replace('"version": 1', '"version": 2')],
    ['a dangling id', 'backup_damaged', BACKUP_V1_TEXT.replace('"choreId": "dog"', '"choreId": "missing"')],
    ['a duplicate id', 'backup_damaged', BACKUP_V1_TEXT.replace('"goal-saving"', '"goal-declined"')],
    ['a wrong balance', 'backup_damaged', BACKUP_V1_TEXT.replace('"balanceCents": 9069', '"balanceCents": 9070')],
    ['an impossible date', 'backup_damaged', BACKUP_V1_TEXT.replace('"2027-01-07"', '"2027-02-30"')],
    ['unrelated JSON', 'backup_unrecognized', '{"version":2,"recipes":[]}'],
    ['a photo', 'backup_unrecognized', '\uFFFD\uFFFD\0\u0010JFIF\0\u0001'],
    ['an empty file', 'backup_unrecognized', ''],
  ])('refuses %s with %s and keeps the data', async (_, code, text) => {
    const tables = selectFamilyTables(context.database);

    await expect(importText(text)).rejects.toThrow(matchErrorCode(code));

    expect(selectFamilyTables(context.database)).toEqual(tables);
  });

  it('refuses a file over 100 MB and keeps the data', async () => {
    const tables = selectFamilyTables(context.database);

    await expect(importText(BACKUP_V1_TEXT, 100_000_001)).rejects.toThrow(matchErrorCode('backup_too_large'));

    expect(selectFamilyTables(context.database)).toEqual(tables);
  });
});

it('accepts a file of exactly 100 MB', async () => {
  await importText(BACKUP_V1_TEXT, 100_000_000);

  expect(selectFamilyTables(context.database)).toEqual(readBackupV1().tables);
});

it('returns null when the picker is cancelled', async () => {
  expect(await pickBackup(context)).toBeNull();
});
