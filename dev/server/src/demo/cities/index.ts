import { BENGALURU } from './bengaluru';
import { CHENNAI } from './chennai';
import { HYDERABAD } from './hyderabad';
import { JAIPUR } from './jaipur';
import { KOLKATA } from './kolkata';
import { MUMBAI } from './mumbai';
import { NEW_DELHI } from './new-delhi';
import { PUNE } from './pune';

export const CITY_GUIDES = [
  MUMBAI,
  NEW_DELHI,
  BENGALURU,
  HYDERABAD,
  CHENNAI,
  KOLKATA,
  PUNE,
  JAIPUR,
];
