import { dueDayOf, dueState, promotionFor } from '../rules/due';
import { isPlannedOn } from '../rules/plan';
import { hasUpcomingReminder } from '../rules/reminders';
import { isDone } from '../rules/taskRow';
import { dateText, dayText } from '../services/dateText';
import { useClock } from '../store/clock';
import { useReminderAccess } from '../store/reminderAccess';
import { t } from '../utils/i18n';

function dueText(task, clock) {
  const day = dueDayOf(task);
  const time = () => dateText(Date.parse(task.dueAt), 'time');
  if (day === clock.today || day === clock.tomorrow) {
    const name = t(day === clock.today ? 'due.today' : 'due.tomorrow');
    return task.dueDate ? name : t('due.dayAndTime', { day: name, time: time() });
  }
  const thisYear = day.slice(0, 4) === clock.today.slice(0, 4);
  return dayText(day, thisYear ? 'day' : 'dayWithYear');
}

function dueDetail(task, clock) {
  const state = dueState(task, clock);
  if (!state) return null;
  const isPressing = state !== 'later' && !isDone(task);
  if (isPressing && state === 'overdue') {
    return { key: 'due', text: t('due.overdue'), label: t('due.overdue'), color: 'danger' };
  }
  const text = dueText(task, clock);
  const detail = { key: 'due', text, label: t('due.label', { when: text }) };
  if (!isPressing) return detail;
  return { ...detail, icon: 'clock', color: promotionFor(task, clock) ? 'soon' : 'text' };
}

/** All that the time decides about a card, so that a minute which changes none of it is free. */
const phaseOf = (task, clock) =>
  `${clock.returns} ${clock.today} ${dueState(task, clock)} ${hasUpcomingReminder(task, clock.instant)}`;

/**
 * What a card shows under its title, as `{ key, icon?, text?, label, color? }`, and the zone to
 * offer a move to. Only cards with a date follow the clock.
 */
export function useCardDetails(task, { showsPlan = true } = {}) {
  const isDated = Boolean(task.dueAt || task.dueDate || task.reminderAt || task.inToday);
  const phase = useClock((time) => (isDated ? phaseOf(task, time) : null));
  const clock = phase && useClock.getState();
  const silenced = useReminderAccess((access) => Boolean(task.reminderAt) && access.isOff);

  const details = [
    clock && dueDetail(task, clock),
    hasUpcomingReminder(task, clock?.instant) && {
      key: silenced ? 'bell-off' : 'bell',
      icon: silenced ? 'bell-off' : 'bell',
      label: t(silenced ? 'reminders.off' : 'card.reminder'),
    },
    showsPlan &&
      clock &&
      isPlannedOn(task, clock.today) && { key: 'planned', icon: 'sun', label: t('task.planned') },
    task.quadrant === 'delegate' &&
      task.delegatedTo && {
        key: 'delegate',
        icon: 'user',
        text: task.delegatedTo,
        label: t('card.delegatedTo', { name: task.delegatedTo }),
      },
  ].filter(Boolean);
  return { details, promotion: clock && promotionFor(task, clock) };
}

export const spokenCard = (task, details) =>
  [task.title, ...details.map((detail) => detail.label)].join(', ');
