import { ClockSection } from './ClockSection';
import type { SectionProps } from './controls';
import {
  AuthenticationSection,
  DeviceSection,
  FailureSection,
  StoreSection,
} from './deviceSections';
import { NotificationSection } from './NotificationSection';
import { ScenarioSection } from './ScenarioSection';
import { WidgetSection } from './WidgetSection';

export function ControlPanel({ fakes, onRelaunch }: SectionProps & { onRelaunch: () => void }) {
  return (
    <aside className="panel" aria-label="Control panel">
      <div>
        <ScenarioSection fakes={fakes} onRelaunch={onRelaunch} />
        <ClockSection fakes={fakes} />
        <DeviceSection fakes={fakes} />
        <AuthenticationSection fakes={fakes} />
        <StoreSection fakes={fakes} />
        <FailureSection fakes={fakes} onRelaunch={onRelaunch} />
      </div>
      <div>
        <WidgetSection fakes={fakes} />
        <NotificationSection fakes={fakes} />
      </div>
    </aside>
  );
}
