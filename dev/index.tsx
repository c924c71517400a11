import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Platform } from '@/platform/types';

import { createBrowserPlatform, deleteStoredData } from './browser/platform';
import { getSeedFunction } from './scenarios/getSeedFunction';

async function createSeededPlatform(scenarioName: string): Promise<Platform> {
  const seedScenario = getSeedFunction(scenarioName);
  deleteStoredData();
  const platform = await createBrowserPlatform();
  await seedScenario(platform);
  return platform;
}

async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('demo');
  const platform = await (scenarioName === null ? createBrowserPlatform() : createSeededPlatform(scenarioName));

  // Without the parameter, a reload keeps the data instead of seeding it again.
  url.searchParams.delete('demo');
  history.replaceState(null, '', url);

  registerRootComponent(() => <App platform={platform} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview failed to start. ${String(error)}`;
  console.error(error);
});
