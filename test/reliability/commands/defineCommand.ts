import fc from 'fast-check';

import { selectFamilyTables } from '@/db/familyTables';
import { DomainError, type ErrorCode } from '@/domain/errors';
import type { FamilyTables } from '@/domain/types';
import { validateLedger } from '@/domain/validation';
import type { ServiceContext } from '@/services/context';

import { type Coverage, recordStep } from './coverage';
import { MISSING_ID, type Selector, selectorArbitrary } from './targets';
import type { TestPlatform } from '../../fakes/platform';
import { formatModel, formatTables } from '../model/comparison';
import { type Model, Refusal } from '../model/state';

export interface System {
  platform: TestPlatform;
  context: ServiceContext;
  coverage: Coverage;
}

/** The ids of the app's newest rows. They are all that the model takes from the app. */
type NewestIds = Record<'childId' | 'choreId' | 'claimId' | 'goalId', string>;

interface CommandDefinition<Target, Input> {
  name: string;
  /** The command's frequency relative to the others. */
  weight: number;
  input: fc.Arbitrary<Input>;
  /** Returns `undefined` to skip the command. */
  selectTarget: (model: Model, selector: Selector, input: Input) => Target | undefined;
  callApp: (system: System, target: Target, input: Input) => unknown;
  /** Throws a `Refusal` when the rules forbid the call. */
  updateModel: (model: Model, target: Target, input: Input, newestIds: NewestIds) => void;
}

export const NO_INPUT = fc.constant(null);

function getNewestIds({ children, chores, claims, goals }: FamilyTables): NewestIds {
  return {
    childId: children.at(-1)?.id ?? MISSING_ID,
    choreId: chores.at(-1)?.id ?? MISSING_ID,
    claimId: claims.at(-1)?.id ?? MISSING_ID,
    goalId: goals.at(-1)?.id ?? MISSING_ID,
  };
}

/** Returns the refusal code, or `null` when the app accepts the call. */
async function runAppCall(call: () => unknown): Promise<ErrorCode | null> {
  try {
    await call();
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.code;
    }
    throw error;
  }
}

/** Returns the refusal code and leaves `model` unchanged, or applies `update` and returns `null`. */
function runModelUpdate(model: Model, update: (draft: Model) => void): ErrorCode | null {
  const draft = structuredClone(model);
  try {
    update(draft);
    Object.assign(model, draft);
    return null;
  } catch (error) {
    if (error instanceof Refusal) {
      return error.code;
    }
    throw error;
  }
}

function createCommand<Target, Input>(
  { name, selectTarget, callApp, updateModel }: CommandDefinition<Target, Input>,
  selector: Selector,
  input: Input,
): fc.AsyncCommand<Model, System> {
  return {
    check: (model) => selectTarget(model, selector, input) !== undefined,
    async run(model, system) {
      const target = selectTarget(model, selector, input) as Target;

      const refusalCode = await runAppCall(() => callApp(system, target, input));
      const tables = selectFamilyTables(system.context.database);
      const expectedCode = runModelUpdate(model, (draft) => updateModel(draft, target, input, getNewestIds(tables)));

      expect(refusalCode).toBe(expectedCode);
      expect(validateLedger(tables)).toEqual([]);
      expect(formatTables(tables)).toBe(formatModel(model));
      recordStep(system.coverage, refusalCode ?? name, model);
    },
    toString: () => `\n${name}(${selector.scope} ${selector.index}, ${JSON.stringify(input)})`,
  };
}

/** Defines a step that runs on both the app and the model, then checks the invariants and compares the two. */
export function defineCommand<Target, Input>(definition: CommandDefinition<Target, Input>) {
  const arbitrary = fc
    .tuple(selectorArbitrary, definition.input)
    .map(([selector, input]) => createCommand(definition, selector, input));
  return { name: definition.name, weight: definition.weight, arbitrary };
}
