import { type Caller } from '@aaiye/backend/core/caller';
import { type Context } from '@aaiye/backend/core/context';
import { ensureUser, getUser, updateUser } from '@aaiye/backend/queries/accounts/users';
import { assignStaff } from '@aaiye/backend/services/accounts/roles';

import { TEST_LOGINS } from '../test-logins';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type DemoRestaurant, restaurantNamed } from './restaurants';

/** The test logins and some invented diners, each ready to call a service. */
export interface People extends Record<keyof typeof TEST_LOGINS, Caller> {
  regulars: Caller[];
}

const REGULARS = [
  'Aarav Kulkarni',
  'Priya Nair',
  'Farhan Qureshi',
  'Simran Gill',
  'Rhea Fernandes',
  'Karthik Subramanian',
  'Ishita Banerjee',
  'Devansh Parekh',
  'Zoya Merchant',
  'Nikhil Reddy',
  'Tanvi Joshi',
  'Cyrus Daruwala',
  'Lakshmi Venkataraman',
  'Harpreet Sandhu',
  'Neha Agarwal',
  'Joseph Kurien',
  'Sana Shaikh',
  'Aditya Rathore',
  'Mitali Bora',
  'Tenzin Dolma',
  'Gaurav Mishra',
  'Pooja Kamath',
  'Imran Lokhandwala',
  'Shreya Patil',
];

export async function addPeople(ctx: Context, restaurants: DemoRestaurant[]): Promise<People> {
  const flagship = restaurantNamed(restaurants, FLAGSHIP_NAME);
  const sister = restaurantNamed(restaurants, SISTER_NAME);
  await assignStaff(ctx, { phone: TEST_LOGINS.staff, restaurantIds: [flagship.id, sister.id] });

  async function addPerson(phone: string, name: string): Promise<Caller> {
    const id = await ensureUser(ctx.db, phone, ctx.clock.now());
    await updateUser(ctx.db, id, { name, cityId: flagship.cityId });
    // No one has signed in yet, so there is no session to name.
    return { ...(await getUser(ctx.db, id)), sessionId: 0 };
  }

  const regulars: Caller[] = [];
  for (const [index, name] of REGULARS.entries()) {
    regulars.push(await addPerson(`+919000070${100 + index}`, name));
  }
  return {
    admin: await addPerson(TEST_LOGINS.admin, 'Meera Iyer'),
    staff: await addPerson(TEST_LOGINS.staff, 'Vikram Shetty'),
    diner: await addPerson(TEST_LOGINS.diner, 'Asha Rao'),
    member: await addPerson(TEST_LOGINS.member, 'Kabir Malhotra'),
    regulars,
  };
}
