import type { StoredData } from '../data/dataSchema';
import { addDays, sortByDate, toIsoDate } from '../dates/calendar';
import type { IsoDate } from '../dates/dateSchemas';
import { groupAnswersBySubscription } from '../usage/usageAnswers';
import { QUESTION_LEAD_DAY_COUNT } from '../usage/usageQuestions';
import { collectDeliveredIds } from './deliveryRecords';
import {
  getFireTime,
  getPriceAlertId,
  getReminderId,
  listCancelReminders,
  listPriceAlerts,
  listTrialWarnings,
  listUsageQuestions,
  type NotificationTopic,
  type Reminder,
} from './reminders';

/** Below the limits of Android (50) and iOS (64). */
export const MAX_NOTIFICATION_COUNT = 48;

const HORIZON_DAY_COUNT = 365;

interface PlannedNotification {
  id: string;
  topic: NotificationTopic;
}

export interface NotificationPlan {
  /** What should be pending on the device, highest priority first. */
  upcoming: (PlannedNotification & { at: Date })[];
  /** What has reached its time and still applies, delivered or not. Only these stay displayed. */
  due: PlannedNotification[];
  /** The price changes that get no alert now, and so must never get one. */
  skippedPriceAlertIds: string[];
}

export interface PlanInputs {
  data: StoredData;
  isPermitted: boolean;
  now: Date;
}

/** Returns the deadlines, and the usage questions of each subscription. */
function listReminders({ data, isPermitted }: PlanInputs, today: IsoDate) {
  const { notify, plus: isPlus } = data.settings;
  const records = isPermitted ? data.subscriptions : [];
  const range = { startDate: today, endDate: addDays(today, HORIZON_DAY_COUNT) };
  const answers = groupAnswersBySubscription(data.usageAnswers);
  return {
    deadlines: sortByDate([
      ...(notify.trial ? listTrialWarnings(records, range) : []),
      ...(notify.cancelReminder && isPlus ? listCancelReminders(records, range) : []),
    ]),
    questionLists: notify.usage
      ? records.map((record) => listUsageQuestions(record, answers, range))
      : [],
  };
}

function planPriceAlerts({ data, isPermitted }: PlanInputs, today: IsoDate): PlannedNotification[] {
  const { notify, plus: isPlus } = data.settings;
  const priceChanges = isPermitted && isPlus && notify.priceRise ? data.priceChanges : [];
  return listPriceAlerts(data.subscriptions, priceChanges, today).map((topic) => ({
    id: getPriceAlertId(topic.change),
    topic,
  }));
}

function planReminder(reminder: Reminder): NotificationPlan['upcoming'][number] {
  return { id: getReminderId(reminder), topic: reminder, at: getFireTime(reminder) };
}

/** A truncated list ends with a prompt to open the app, in place of the earliest omitted entry. */
function truncateToLimit(reminders: Reminder[]): NotificationPlan['upcoming'] {
  if (reminders.length <= MAX_NOTIFICATION_COUNT) {
    return reminders.map(planReminder);
  }
  const keptCount = MAX_NOTIFICATION_COUNT - 1;
  const earliestOmitted = reminders
    .slice(keptCount)
    .reduce((earliest, reminder) => (reminder.date < earliest.date ? reminder : earliest));
  return [
    ...reminders.slice(0, keptCount).map(planReminder),
    { id: 'openApp', topic: { kind: 'openApp' }, at: getFireTime(earliestOmitted) },
  ];
}

export function planNotifications(inputs: PlanInputs): NotificationPlan {
  const { data, now } = inputs;
  const today = toIsoDate(now);
  const deliveredIds = collectDeliveredIds(data.scheduledNotifications, now);
  // Later dates cannot be due, so their fire times, which are slow to compute, are not needed. The
  // extra day covers a reminder that was delivered in a time zone to the east.
  const lastDueDate = addDays(today, QUESTION_LEAD_DAY_COUNT + 1);
  const isDue = (reminder: Reminder) =>
    reminder.date <= lastDueDate &&
    (deliveredIds.has(getReminderId(reminder)) || getFireTime(reminder) <= now);
  const isUpcoming = (reminder: Reminder) => !isDue(reminder);

  const { deadlines, questionLists } = listReminders(inputs, today);
  const upcomingQuestionLists = questionLists.map((questions) => questions.filter(isUpcoming));
  const upcoming = truncateToLimit([
    ...deadlines.filter(isUpcoming),
    ...sortByDate(upcomingQuestionLists.flatMap((questions) => questions.slice(0, 1))),
    ...sortByDate(upcomingQuestionLists.flatMap((questions) => questions.slice(1))),
  ]);

  const dueReminders = [...deadlines, ...questionLists.flat()].filter(isDue);
  const due = [
    ...planPriceAlerts(inputs, today),
    ...dueReminders.map((topic) => ({ id: getReminderId(topic), topic })),
  ].slice(0, MAX_NOTIFICATION_COUNT);
  const dueIds = new Set(due.map(({ id }) => id));

  return {
    upcoming,
    due,
    skippedPriceAlertIds: data.priceChanges.map(getPriceAlertId).filter((id) => !dueIds.has(id)),
  };
}
