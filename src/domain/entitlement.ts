/** Leave days by year, e.g. `{ "2026": 22 }`. */
export type Entitlements = Readonly<Record<string, number>>;

/** A year without its own figure takes that of the nearest earlier year. Null when there is none. */
export function getEntitlementDays(entitlements: Entitlements, year: number): number | null {
  const earlierYears = Object.keys(entitlements)
    .map(Number)
    .filter((entitlementYear) => entitlementYear <= year);
  return entitlements[Math.max(...earlierYears)] ?? null;
}
