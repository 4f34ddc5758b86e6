/** Their codes are random, like anyone's. */
export const TEST_LOGINS = {
  admin: '+919000000001',
  staff: '+919000000002',
  diner: '+919000000003',
  member: '+919000000004',
} as const;
