import { Platform } from 'react-native';

import { LANGUAGES } from '@/constants/languages';

import { loadTools } from './load-tools';

async function seed(query: URLSearchParams): Promise<void> {
  const { loadSample, loadScenario } = await loadTools();
  const scenario = query.get('scenario');
  const language = LANGUAGES.find((code) => code === query.get('language'));
  if (scenario) await loadScenario({ ...JSON.parse(scenario), ...(language && { language }) });
  else await loadSample(query.get('sample') === 'large' ? 'large' : 'typical', language);
  window.history.replaceState(null, '', window.location.pathname);
}

/** Replaces the stored data if the browser's address asks for a scenario or a sample. */
export function seedFromAddress(): Promise<void> | undefined {
  if (Platform.OS !== 'web') return undefined;
  const query = new URLSearchParams(window.location.search);
  return query.has('scenario') || query.has('sample') ? seed(query) : undefined;
}
