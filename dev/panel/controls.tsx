import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewDevice } from '../browser/PreviewDevice';
import type { DeviceState } from '../fakes/fakeDevice';

export interface SectionProps {
  fakes: PreviewDevice;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Buttons({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

type SelectableField = {
  [Field in keyof DeviceState]: DeviceState[Field] extends string | number | boolean
    ? Field
    : never;
}[keyof DeviceState];

interface DeviceSelectProps<Field extends SelectableField> extends SectionProps {
  label: string;
  field: Field;
  options: DeviceState[Field][];
}

/** Shows and sets one field of the device state. */
export function DeviceSelect<Field extends SelectableField>(props: DeviceSelectProps<Field>) {
  const { fakes, label, field, options } = props;
  const value = useStore(fakes.device, (state) => state[field]);

  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={(event) =>
          fakes.device.setState({ [field]: options[event.target.selectedIndex] })
        }
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
