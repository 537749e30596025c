export { JournalsPage as default } from '@/components/journals/journals-page';
