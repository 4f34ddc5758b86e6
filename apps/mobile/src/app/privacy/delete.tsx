export { DeletionPage as default } from '@/components/privacy/deletion-page';
