import type { StoredData } from '../../src/domain/data/dataSchema';
import { buildExtremeScenario } from './extremeScenario';
import { buildGeneratedScenario, type GeneratedScenarioOptions } from './generatedScenario';
import { buildSampleScenario } from './sampleScenario';

export const SCENARIO_NAMES = ['sample', 'generated', 'extreme'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const BUILDERS: Record<ScenarioName, (options: GeneratedScenarioOptions) => StoredData> = {
  sample: buildSampleScenario,
  generated: buildGeneratedScenario,
  extreme: buildExtremeScenario,
};

export function buildScenario(name: ScenarioName, options: GeneratedScenarioOptions): StoredData {
  return BUILDERS[name](options);
}
