import fc from 'fast-check';

import { selectFamilyTables } from '@/db/familyTables';
import { confirmBackupSaved, exportBackup, importBackup, restoreFamily } from '@/services/backup';
import { createFamily, eraseAllData, updateFamilySettings } from '@/services/family';

import { defineCommand, NO_INPUT, type System } from './defineCommand';
import { selectNoTarget } from './targets';
import { getLastExportText, pickBackupText } from '../../backupFiles';
import { TEST_FAMILY, TEST_PIN } from '../../builders';
import { assertRule, createModel, type Model } from '../model/state';

function pickLastExport({ platform, context }: System) {
  return pickBackupText(platform, context, getLastExportText(platform));
}

function recordExport(model: Model): void {
  model.exportedModel = structuredClone({ ...model, exportedModel: null });
}

export const FAMILY_COMMANDS = [
  defineCommand({
    name: 'createFamily',
    weight: 1,
    input: fc.record({ erasesFirst: fc.boolean() }),
    selectTarget: selectNoTarget,
    callApp: async ({ context }, _, { erasesFirst }) => {
      if (erasesFirst) {
        await eraseAllData(context);
      }
      await createFamily(context, TEST_FAMILY, TEST_PIN);
    },
    updateModel: (model, _, { erasesFirst }) => {
      assertRule(erasesFirst, 'family_exists');
      Object.assign(model, { ...createModel(model.today), exportedModel: model.exportedModel });
    },
  }),
  defineCommand({
    name: 'updateFamilySettings',
    weight: 1,
    input: fc.record({ currencySymbol: fc.constantFrom('€', 'kr'), weekStart: fc.nat(7) }),
    selectTarget: selectNoTarget,
    callApp: ({ context }, _, settings) => updateFamilySettings(context, settings),
    updateModel: (_model, _target, { weekStart }) => assertRule(weekStart <= 6, 'invalid_input'),
  }),
  defineCommand({
    name: 'exportBackup',
    weight: 2,
    input: NO_INPUT,
    selectTarget: selectNoTarget,
    callApp: async ({ context }) => {
      await exportBackup(context);
      confirmBackupSaved(context);
    },
    updateModel: recordExport,
  }),
  defineCommand({
    name: 'importEarlierBackup',
    weight: 2,
    input: NO_INPUT,
    selectTarget: (model) => model.exportedModel ?? undefined,
    callApp: async (system) => importBackup(system.context, await pickLastExport(system)),
    updateModel: (model, exportedModel) => {
      Object.assign(model, { ...structuredClone(exportedModel), today: model.today, exportedModel });
    },
  }),
  defineCommand({
    name: 'exportEraseAndRestore',
    weight: 2,
    input: NO_INPUT,
    selectTarget: selectNoTarget,
    callApp: async (system) => {
      const { context } = system;
      const expectedTables = selectFamilyTables(context.database);
      await exportBackup(context);
      await eraseAllData(context);
      await restoreFamily(context, await pickLastExport(system), TEST_PIN);
      expect(selectFamilyTables(context.database)).toEqual(expectedTables);
    },
    updateModel: recordExport,
  }),
];
