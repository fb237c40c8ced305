/** "4 Mar · 2 h 20". Empty and missing details are left out. */
export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
