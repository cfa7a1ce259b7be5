import dayjs from 'dayjs';
import { useStore } from 'zustand';

import { usageFrequencySchema } from '../../src/domain/usage/usageSchema';
import type { DeviceNotification } from '../fakes/fakeDevice';
import { DeviceSelect, Section, type SectionProps } from './controls';

function NotificationText({ notification }: { notification: DeviceNotification }) {
  return (
    <>
      <time>{dayjs(notification.at).format('YYYY-MM-DD HH:mm')}</time>
      <strong>{notification.payload.title}</strong>
      {notification.payload.body}
    </>
  );
}

export function NotificationSection({ fakes }: SectionProps) {
  const { deliveredNotifications, pendingNotifications, notificationLabels } = useStore(
    fakes.device,
  );
  const { open } = fakes.notifications;

  return (
    <Section title="Notifications">
      <DeviceSelect
        fakes={fakes}
        label="Permission"
        field="notificationPermission"
        options={['notDetermined', 'granted', 'denied']}
      />
      <DeviceSelect
        fakes={fakes}
        label="Answer to the prompt"
        field="permissionResponse"
        options={['granted', 'denied']}
      />
      <h3>Delivered ({deliveredNotifications.length})</h3>
      <ul aria-label="Delivered notifications">
        {[...deliveredNotifications].reverse().map((notification) => (
          <li key={notification.id}>
            <button className="notification" onClick={() => open(notification.id)}>
              <NotificationText notification={notification} />
            </button>
            {notification.payload.hasAnswerActions && (
              <div className="buttons">
                {usageFrequencySchema.options.map((answer) => (
                  <button key={answer} onClick={() => open(notification.id, answer)}>
                    {notificationLabels?.answerTitles[answer]}
                  </button>
                ))}
              </div>
            )}
          </li>
        ))}
      </ul>
      <h3>Pending ({pendingNotifications.length})</h3>
      <ul aria-label="Pending notifications">
        {pendingNotifications.map((notification) => (
          <li key={notification.id} className="notification">
            <NotificationText notification={notification} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
