export { NotificationsPage as default } from '@/components/profile/notifications-page';
