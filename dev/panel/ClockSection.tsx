import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { Buttons, Section, type SectionProps } from './controls';

const REFRESH_INTERVAL_MS = 250;

function subscribeToInterval(handler: () => void): () => void {
  const intervalId = setInterval(handler, REFRESH_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function ClockSection({ fakes: { clock, notifications } }: SectionProps) {
  const now = useSyncExternalStore(subscribeToInterval, () =>
    dayjs(clock.getNow().getTime()).format('YYYY-MM-DDTHH:mm'),
  );

  return (
    <Section title="Clock">
      <label>
        Now
        <input
          key={now}
          type="datetime-local"
          defaultValue={now}
          onBlur={({ target }) => {
            if (target.value !== '' && target.value !== now) {
              clock.setNow(target.value);
            }
          }}
        />
      </label>
      <Buttons
        actions={{
          '+1 day': () => clock.advanceDays(1),
          '+7 days': () => clock.advanceDays(7),
          '+30 days': () => clock.advanceDays(30),
          'Next notification': () =>
            clock.setNow(notifications.getPending()[0]?.at ?? clock.getNow()),
          'Real time': () => clock.setNow(new Date().toISOString()),
        }}
      />
    </Section>
  );
}
