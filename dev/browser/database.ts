import { createFakeDatabase, type FakeDatabase } from '../../test/fakes/database';
import { throwIfFaultActive } from '../faults';

const STORAGE_KEY = 'centling.database';
const READ_PATTERN = /^\s*SELECT\b/i;
const ROW_WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i;
/** Keeps each `String.fromCharCode` call below the engine's argument limit. */
const CHUNK_SIZE_BYTES = 8192;

function encodeBytes(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
  }
  return text;
}

function decodeBytes(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Creates a sql.js database that is saved to localStorage, whose synchronous writes survive an immediate reload. */
export function createBrowserDatabase(): FakeDatabase {
  const database = createFakeDatabase();
  const storedText = localStorage.getItem(STORAGE_KEY);
  if (storedText) {
    database.loadBytes(decodeBytes(storedText));
  }
  let isSaveScheduled = false;

  function saveDatabase(): void {
    isSaveScheduled = false;
    const bytes = database.exportBytes();
    try {
      localStorage.setItem(STORAGE_KEY, encodeBytes(bytes));
    } catch (error) {
      console.warn(`localStorage rejected the ${bytes.length}-byte database; a reload will lose changes`, error);
    }
  }

  database.setStatementHook((source) => {
    if (ROW_WRITE_PATTERN.test(source)) {
      throwIfFaultActive('databaseWrite');
    }
    if (isSaveScheduled || READ_PATTERN.test(source)) {
      return;
    }
    isSaveScheduled = true;
    // Transactions are synchronous, so a microtask never runs inside one.
    queueMicrotask(saveDatabase);
  });

  return database;
}
