export { RemindersPage as default } from '@/components/reminders/reminders-page';
