import { router } from 'expo-router';

export function openSchedule(restaurantId: string): void {
  router.push({ pathname: '/partner/schedule', params: { restaurantId } });
}
