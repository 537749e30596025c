export { ConflictsPage as default } from '@/components/conflicts/conflicts-page';
