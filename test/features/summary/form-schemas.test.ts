import {
  createEmptyEntryValues,
  createEntrySchema,
  type EntryFormValues,
} from '../../../src/features/summary/accounting/entry-form';
import {
  createPayRulesSchema,
  type PayRulesFormValues,
  proposePayRules,
  toPayRulesFormValues,
} from '../../../src/features/summary/pay-rules/pay-rules-form';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { createFormValidator } from '../../../src/shared/ui/form';
import { createAllowance, createPayRules } from '../../factories/pay';

beforeEach(() => initializeI18n('en'));

describe('entry', () => {
  function createValues(fields: Partial<EntryFormValues>) {
    return { ...createEmptyEntryValues('2026-03-10'), amount: '10', ...fields };
  }

  test.each([
    [{ amount: '' }, { amount: 'Fill in this field' }],
    [{ amount: '0' }, { amount: 'Enter more than 0' }],
    [{ amount: '-5' }, { amount: 'Leave out the minus sign' }],
    [{ amount: '1,234' }, { amount: 'Leave out the thousands separator, or use fewer decimals' }],
    [{ amount: '123456789' }, { amount: 'Use at most €99,999,999.99' }],
    [{ hours: '2:60' }, { hours: 'Enter hours such as 7:30 or 7.5' }],
    [{ label: 'x'.repeat(101) }, { label: 'Use at most 100 characters' }],
  ])('%j is refused', (fields, expectedErrors) => {
    expect(createFormValidator(createEntrySchema('EUR'))(createValues(fields))).toEqual(expectedErrors);
  });

  test('a deduction is saved as not taxable', () => {
    expect(createEntrySchema('EUR').parse(createValues({ type: 'deduction', isTaxable: true })).isTaxable).toBe(false);
  });
});

describe('pay rules', () => {
  test.each<[Partial<PayRulesFormValues>, object]>([
    [{ validFrom: '2026-06-01' }, { validFrom: 'Other rules already start on this date' }],
    [{ nightEnd: '22:00' }, { nightEnd: 'Choose a different time from the start' }],
    [{ dailyHours: '25' }, { dailyHours: 'Use at most 24\u00a0h' }],
    [{ withholdingRate: '101' }, { withholdingRate: 'Use at most 100%' }],
    [
      { allowances: [{ ...createAllowance(), name: ' ', rate: '1' }] },
      { allowances: [{ name: 'Fill in this field' }] },
    ],
  ])('%j is refused', (fields, expectedErrors) => {
    const schema = createPayRulesSchema('EUR', [createPayRules({ validFrom: '2026-06-01' })]);
    const values = { ...toPayRulesFormValues(createPayRules(), 'EUR'), ...fields };
    expect(createFormValidator(schema)(values)).toEqual(expectedErrors);
  });

  test.each(['en', 'pt'] as const)('an unedited form saves the same rules in %s', (language) => {
    initializeI18n(language);
    const rules = createPayRules({
      dailyMinutes: 455,
      withholdingBasisPoints: 1150,
      allowances: [createAllowance({ rate: 123450 })],
    });
    expect(createPayRulesSchema('EUR', []).parse(toPayRulesFormValues(rules, 'EUR'))).toEqual(rules);
  });

  test.each([
    [[], '2026-01-01'],
    [['2026-01-01'], '2026-03-01'],
    [['2026-01-01', '2026-03-15'], '2026-04-01'],
  ])('on 20 March, new rules after %j start on %s', (dates, expectedDate) => {
    const payRules = dates.map((validFrom) => createPayRules({ validFrom }));
    expect(proposePayRules(payRules, '2026-03-20').validFrom).toBe(expectedDate);
  });
});
