/** Orders names as people expect: "Week 2" before "Week 10". */
export const compareNames = new Intl.Collator(undefined, {numeric: true})
  .compare;

/** Orders ISO 8601 dates and time-ordered ids, oldest first. `localeCompare` is far slower on Hermes. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
