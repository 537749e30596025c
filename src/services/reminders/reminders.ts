import { asc, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { reminders } from '@/db/schema';
import { builtOnce } from '@/db/statements';
import type { Schedule } from '@/ports/notifications';

import { commitEdit, type Context } from '../account/context';
import { ClaspError } from '../errors';
import { DEFAULT_MESSAGE, type ReminderForm, reminderFormSchema } from './reminder-form';

export type Reminder = Readonly<typeof reminders.$inferSelect>;

/** iOS silently drops any more than this. */
const MOST_SCHEDULES = 64;

/** A reminder takes a schedule for each of its weekdays, or just one if it has them all. */
function scheduledDays({ enabled, weekdays }: ReminderForm): readonly Schedule['weekday'][] {
	if (!enabled) return [];
	return weekdays.length === 7 ? [null] : weekdays;
}

export function schedulesOf(reminder: Reminder): Schedule[] {
	const [hour = 0, minute = 0] = reminder.time.split(':').map(Number);
	const days = scheduledDays(reminder);
	const body = reminder.message || DEFAULT_MESSAGE;
	return reminder.notificationIds.map((id, index) => ({
		id,
		weekday: days[index] ?? null,
		hour,
		minute,
		title: 'Clasp',
		body,
	}));
}

const inOrder = builtOnce((queries) =>
	queries.select().from(reminders).orderBy(asc(reminders.time), asc(reminders.id)).prepare(),
);

export function listReminders({ database }: Context): Promise<Reminder[]> {
	return database.read((queries) => inOrder(queries).all());
}

/** Adds a reminder, or replaces the one with that id. */
export async function saveReminder(
	context: Context,
	typed: ReminderForm,
	id = context.ports.random.uuid(),
): Promise<void> {
	const form = reminderFormSchema.parse(typed);
	const fields = {
		...form,
		notificationIds: scheduledDays(form).map((day) => `${id}.${day ?? 'daily'}`),
	};
	await commitEdit(context, async (queries) => {
		await queries
			.insert(reminders)
			.values({ id, ...fields })
			.onConflictDoUpdate({ target: reminders.id, set: fields });
		const all = await queries.select().from(reminders);
		if (sumBy(all, ({ notificationIds }) => notificationIds.length) <= MOST_SCHEDULES) return;
		throw new ClaspError(
			`A device keeps up to ${MOST_SCHEDULES} reminder times. Choose fewer days, or turn another reminder off.`,
		);
	});
}

export async function deleteReminder(context: Context, id: string): Promise<void> {
	await commitEdit(context, (queries) => queries.delete(reminders).where(eq(reminders.id, id)));
}
