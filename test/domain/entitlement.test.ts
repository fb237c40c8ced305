import { getEntitlementDays } from '../../src/domain/entitlement';

test.each([
  [2025, null],
  [2026, 22],
  [2027, 22],
  [2028, 0],
])('the entitlement of %i is that of the nearest year up to it', (year, expectedDays) => {
  expect(getEntitlementDays({ 2026: 22, 2028: 0 }, year)).toBe(expectedDays);
});
