type JsonObject = Record<string, unknown>;

/** Sets the value at `path`. A `value` of `undefined` removes the property or the array item. */
export interface JsonEdit {
  path: string[];
  value: unknown;
}

interface Field {
  path: string[];
  value: unknown;
  /** The values that this field has in each row of its table. */
  columnValues: unknown[];
  rowIndex: number;
}

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;
/** The fields that relate one row to another. */
const RELATION_FIELD_PATTERN = /^(id|.+Id|.+Cents|assignees|type|state|sequence)$/;
const VALUES_OF_EACH_TYPE = [undefined, null, true, 0, 1.5, '', '1', [], [null], {}];

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function listFields(parent: unknown, parentPath: string[] = [], rows: unknown[] = [parent]): Field[] {
  if (!isObject(parent)) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    const columnValues = rows.filter(isObject).map((row) => row[key]);
    const nestedFields = listFields(value, path, Array.isArray(parent) ? parent : [value]);
    return [{ path, value, columnValues, rowIndex: rows.indexOf(parent) }, ...nestedFields];
  });
}

function listEdits(text: string, listValues: (field: Field) => unknown[]): JsonEdit[] {
  return listFields(JSON.parse(text)).flatMap((field) =>
    [...new Set(listValues(field))]
      .filter((value) => value !== field.value)
      .map((value) => ({ path: field.path, value })),
  );
}

function listExtremeValues(value: unknown): unknown[] {
  if (typeof value === 'number') {
    return [-1, 0, 0.5, 2 ** 31 - 1, 9_999_999_999, Number.MAX_SAFE_INTEGER, 1e300];
  }
  if (typeof value !== 'string') {
    return [];
  }
  if (DATE_PATTERN.test(value)) {
    return ['0001-01-01', '1900-01-01', '2027-02-30', '9999-12-31'];
  }
  if (TIMESTAMP_PATTERN.test(value)) {
    return ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', 'yesterday'];
  }
  return ['', 'a\0b', '\uD83D', '__proto__', 'x'.repeat(1000)];
}

/** Gives each field of each table's first row the extreme values of its type. */
export function listExtremeValueEdits(text: string): JsonEdit[] {
  return listEdits(text, ({ value, rowIndex }) => (rowIndex === 0 ? listExtremeValues(value) : []));
}

/** Removes each field, row and table, or gives it another type. */
export function listTypeEdits(text: string): JsonEdit[] {
  return listEdits(text, () => VALUES_OF_EACH_TYPE);
}

/** Gives each field the values that it has in other rows, which pass most checks of a single row. */
export function listColumnEdits(text: string): JsonEdit[] {
  return listEdits(text, ({ columnValues }) => columnValues);
}

/** Changes each amount and sequence by one, and each id, type and state to the next different one in its table. */
export function listRelationEdits(text: string): JsonEdit[] {
  return listEdits(text, ({ path, value, columnValues, rowIndex }) => {
    if (!RELATION_FIELD_PATTERN.test(path.at(-1) ?? '')) {
      return [];
    }
    if (typeof value === 'number') {
      return [value + 1];
    }
    if (Array.isArray(value)) {
      return [['missing-id']];
    }
    return [[...columnValues.slice(rowIndex), ...columnValues].find((other) => other !== value), 'missing-id'];
  });
}

/** Removes each row, and appends a copy of it with the same id or a new one. */
export function listRowEdits(text: string): JsonEdit[] {
  return listFields(JSON.parse(text)).flatMap(({ path, value: rows }) => {
    if (!Array.isArray(rows)) {
      return [];
    }
    const endPath = [...path, String(rows.length)];
    return rows.filter(isObject).flatMap((row, rowIndex) => [
      { path: [...path, String(rowIndex)], value: undefined },
      { path: endPath, value: row },
      { path: endPath, value: { ...row, id: 'copied-row' } },
    ]);
  });
}

/** Does nothing when an earlier edit removed the parent of `path`. */
function applyEdit(parent: unknown, { path: [key, ...nestedPath], value }: JsonEdit): void {
  if (!isObject(parent) || key === undefined) {
    return;
  }
  if (nestedPath.length > 0) {
    applyEdit(parent[key], { path: nestedPath, value });
  } else if (Array.isArray(parent) && value === undefined) {
    parent.splice(Number(key), 1);
  } else {
    parent[key] = structuredClone(value);
  }
}

export function applyJsonEdits(text: string, edits: JsonEdit[]): string {
  const json: unknown = JSON.parse(text);
  edits.forEach((edit) => applyEdit(json, edit));
  return JSON.stringify(json);
}
