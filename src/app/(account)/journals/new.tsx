export { NewJournalPage as default } from '@/components/journals/new-journal-page';
