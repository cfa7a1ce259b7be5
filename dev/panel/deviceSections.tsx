import { useStore } from 'zustand';

import { Buttons, DeviceSelect, Section, type SectionProps } from './controls';

export function DeviceSection({ fakes }: SectionProps) {
  return (
    <Section title="Device">
      <DeviceSelect
        fakes={fakes}
        label="Colour scheme"
        field="systemColorScheme"
        options={['light', 'dark']}
      />
      <DeviceSelect
        fakes={fakes}
        label="Text size"
        field="fontScale"
        options={[0.85, 1, 1.3, 1.5, 2, 3]}
      />
      <Buttons
        actions={{
          Background: () => fakes.appState.setState('background'),
          Foreground: () => fakes.appState.setState('active'),
          'Android Back': fakes.backButton.press,
        }}
      />
    </Section>
  );
}

export function AuthenticationSection({ fakes }: SectionProps) {
  return (
    <Section title="Biometrics">
      <DeviceSelect
        fakes={fakes}
        label="Method"
        field="authenticationMethod"
        options={['faceId', 'touchId', 'biometrics', 'passcode', 'none', 'queryError']}
      />
      <DeviceSelect
        fakes={fakes}
        label="Prompt outcome"
        field="authenticationOutcome"
        options={['authenticated', 'cancelled', 'failed']}
      />
    </Section>
  );
}

export function StoreSection({ fakes }: SectionProps) {
  const plusOwnership = useStore(fakes.device, (state) => state.plusOwnership);

  return (
    <Section title="App store">
      <DeviceSelect
        fakes={fakes}
        label="Connection"
        field="storeConnection"
        options={['online', 'unreachable', 'hanging']}
      />
      <DeviceSelect
        fakes={fakes}
        label="Payment outcome"
        field="purchaseOutcome"
        options={['purchased', 'cancelled', 'failed', 'pending']}
      />
      <label>
        Plus <output>{plusOwnership}</output>
      </label>
      <Buttons
        actions={{
          'Complete purchase': fakes.purchases.completePurchase,
          Refund: fakes.purchases.refund,
        }}
      />
    </Section>
  );
}

export function FailureSection({ fakes, onRelaunch }: SectionProps & { onRelaunch: () => void }) {
  const options = [false, true];

  return (
    <Section title="Failures">
      <DeviceSelect fakes={fakes} label="Writes fail" field="isStorageFailing" options={options} />
      <DeviceSelect fakes={fakes} label="Links fail" field="isLinkFailing" options={options} />
      <DeviceSelect
        fakes={fakes}
        label="Icon change fails"
        field="isIconChangeFailing"
        options={options}
      />
      <DeviceSelect
        fakes={fakes}
        label="File sheet outcome"
        field="fileOutcome"
        options={['completed', 'cancelled', 'failed']}
      />
      <Buttons
        actions={{
          'Corrupt data': () => {
            fakes.storage.corrupt('data');
            onRelaunch();
          },
          'Corrupt data and last good copy': () => {
            fakes.storage.corrupt('data');
            fakes.storage.corrupt('lastGoodData');
            onRelaunch();
          },
        }}
      />
    </Section>
  );
}
