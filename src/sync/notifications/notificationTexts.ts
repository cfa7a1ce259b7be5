import type { Catalog } from '../../domain/catalog/indexCatalog';
import type {
  NotificationKind,
  NotificationSubject,
} from '../../domain/notifications/notificationSchema';
import type { NotificationTopic, PriceAlert, Reminder } from '../../domain/notifications/reminders';
import { getDisplayName } from '../../domain/subscriptions/displayNames';
import { formatPrice } from '../../i18n/formatPrice';
import { formatYen } from '../../i18n/formatters';
import type { Localization } from '../../i18n/localization';
import type { NotificationLabels, NotificationPayload } from '../../services/NotificationService';

type NotificationText = Pick<NotificationPayload, 'title' | 'body'>;

export interface TextContext {
  catalog: Catalog;
  isLockEnabled: boolean;
  localization: Localization;
}

export function buildNotificationLabels({ t }: Localization): NotificationLabels {
  return {
    channelNames: {
      usage: t('settings.notify.usage'),
      trial: t('settings.notify.trial'),
      cancelReminder: t('settings.notify.cancelReminder'),
      priceRise: t('settings.notify.priceRise'),
      openApp: t('notifications.openAppChannel'),
    },
    answerTitles: {
      weekly: t('common.usage.weekly'),
      few: t('common.usage.few'),
      none: t('common.usage.none'),
    },
  };
}

/** Contains no name or amount. */
function buildGenericText(kind: NotificationKind, { t }: Localization): NotificationText {
  return {
    title: t(`notifications.generic.${kind}.title`),
    body: t(`notifications.generic.${kind}.body`),
  };
}

// Dates are absolute, because a notification can be delivered late and read days later.
function buildReminderText(
  { kind, record, date }: Reminder,
  { catalog, localization: { t, language, formatDate } }: TextContext,
): NotificationText {
  const values = {
    name: getDisplayName(record, catalog, language),
    date: formatDate(date, 'weekdayMonthDay'),
    price: kind === 'usage' ? formatYen(record.priceYen) : formatPrice(record, t),
  };
  const key = kind === 'cancelReminder' && record.isCancellationConfirmed ? 'ending' : kind;
  return {
    title: t(`notifications.${key}.title`, values),
    body: t(`notifications.${key}.body`, values),
  };
}

function buildPriceAlertText(
  { record, change }: PriceAlert,
  { catalog, localization: { t, language, formatDate } }: TextContext,
): NotificationText {
  const direction = change.newYen > change.oldYen ? 'rise' : 'fall';
  return {
    title: t(`notifications.price.${direction}`, {
      name: getDisplayName(record, catalog, language),
    }),
    body: t('notifications.price.body', {
      oldPrice: formatYen(change.oldYen),
      newPrice: formatPrice({ priceYen: change.newYen, cycle: record.cycle }, t),
      date: formatDate(change.effective, 'monthDay'),
    }),
  };
}

function buildText(topic: NotificationTopic, context: TextContext): NotificationText {
  if (context.isLockEnabled || topic.kind === 'openApp') {
    return buildGenericText(topic.kind, context.localization);
  }
  return topic.kind === 'priceRise'
    ? buildPriceAlertText(topic, context)
    : buildReminderText(topic, context);
}

function getSubject(topic: NotificationTopic): NotificationSubject {
  switch (topic.kind) {
    case 'openApp':
      return { kind: topic.kind, subscriptionId: null, date: null };
    // A price change belongs to a plan, which several subscriptions can hold.
    case 'priceRise':
      return { kind: topic.kind, subscriptionId: null, date: topic.change.effective };
    default:
      return { kind: topic.kind, subscriptionId: topic.record.id, date: topic.date };
  }
}

export function buildPayload(topic: NotificationTopic, context: TextContext): NotificationPayload {
  return {
    ...getSubject(topic),
    ...buildText(topic, context),
    hasAnswerActions: topic.kind === 'usage' && !context.isLockEnabled,
  };
}
