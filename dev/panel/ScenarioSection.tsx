import { eraseDevice } from '../browser/browserStorage';
import { Buttons, Section, type SectionProps } from './controls';

function loadScenario(queryString: string): void {
  eraseDevice();
  location.assign(location.pathname + queryString);
}

export function ScenarioSection({ fakes, onRelaunch }: SectionProps & { onRelaunch: () => void }) {
  return (
    <Section title="Scenario">
      <Buttons
        actions={{
          'New phone': () => loadScenario(''),
          Sample: () => loadScenario('?scenario=sample'),
          'Sample with Plus': () => loadScenario('?scenario=sample&plus=true'),
          '200 generated': () => loadScenario('?scenario=generated&subscriptionCount=200'),
          Extreme: () => loadScenario('?scenario=extreme'),
          Relaunch: onRelaunch,
          Reinstall: () => {
            fakes.uninstallApp();
            onRelaunch();
          },
          'Update catalog': fakes.publishCatalogUpdate,
        }}
      />
    </Section>
  );
}
