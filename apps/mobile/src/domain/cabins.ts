/** The booking-class letters that airlines usually print for each premium cabin. */
export const CABIN_PRESETS = {
  first: ['F', 'A', 'P'],
  business: ['J', 'C', 'D', 'I', 'Z'],
  premiumEconomy: ['W'],
};

export type CabinClass = keyof typeof CABIN_PRESETS | 'economy';

/** For display only: the rules compare the letter as printed. */
export function getCabinClass(letter: string): CabinClass {
  if (CABIN_PRESETS.first.includes(letter)) return 'first';
  if (CABIN_PRESETS.business.includes(letter)) return 'business';
  if (CABIN_PRESETS.premiumEconomy.includes(letter)) return 'premiumEconomy';
  return 'economy';
}
