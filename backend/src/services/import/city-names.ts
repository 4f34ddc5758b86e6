import { fold } from './cells';

const RENAMED = `
  bengaluru/bangalore, mumbai/bombay, gurugram/gurgaon, kolkata/calcutta, chennai/madras,
  pune/poona, kochi/cochin, thiruvananthapuram/trivandrum, kozhikode/calicut, thrissur/trichur,
  kollam/quilon, alappuzha/alleppey, kannur/cannanore, palakkad/palghat, mysuru/mysore,
  mangaluru/mangalore, belagavi/belgaum, hubballi/hubli, kalaburagi/gulbarga, ballari/bellary,
  shivamogga/shimoga, tumakuru/tumkur, vadodara/baroda, varanasi/banaras/benares,
  prayagraj/allahabad, puducherry/pondicherry, visakhapatnam/vishakhapatnam/vizag,
  tiruchirappalli/trichy, thoothukudi/tuticorin, thanjavur/tanjore, udhagamandalam/ooty,
  rajamahendravaram/rajahmundry, guwahati/gauhati, shimla/simla, panaji/panjim, nashik/nasik,
  jalandhar/jullundur, chhatrapati sambhajinagar/aurangabad`;

const NAMES = new Map(
  RENAMED.split(',').flatMap((city) => {
    const names = city.trim().split('/');
    return names.map((name) => [name, names] as const);
  }),
);

/** Every name that a city goes by, folded, and in one order whichever of them is given. */
export function namesOfCity(name: string): string[] {
  return NAMES.get(fold(name)) ?? [fold(name)];
}
