import { savePayRules, savePayslipCheck } from '../../src/state/pay-actions';
import { createPayRules } from '../factories/pay';
import { openTestAccount, restartTestAccount } from '../support/open-test-account';

test('a payslip check persists across a restart', async () => {
  const testAccount = await openTestAccount();
  await savePayslipCheck(testAccount.account, '2026-02', { withholding: 452 });

  const { account, platform } = await restartTestAccount(testAccount);

  expect(account.store.getState().payslipChecks).toEqual([
    { month: '2026-02', paidAmounts: { withholding: 452 }, checkedAt: platform.clock.now() },
  ]);
});

test('a payslip check without amounts is removed', async () => {
  const { account } = await openTestAccount();
  await savePayslipCheck(account, '2026-02', { withholding: 452 });

  await savePayslipCheck(account, '2026-02', {});

  expect(account.store.getState().payslipChecks).toEqual([]);
});

test('pay rules with a new date keep the earlier ones', async () => {
  const { account } = await openTestAccount();
  await savePayRules(account, createPayRules({ validFrom: '2026-01-01' }));

  await savePayRules(account, createPayRules({ validFrom: '2026-04-01' }));

  expect(account.store.getState().payRules.map(({ validFrom }) => validFrom)).toEqual(['2026-01-01', '2026-04-01']);
});

test('editing the date of pay rules moves them', async () => {
  const { account } = await openTestAccount();
  await savePayRules(account, createPayRules({ validFrom: '2026-01-01' }));

  await savePayRules(account, createPayRules({ validFrom: '2026-04-01' }), '2026-01-01');

  expect(account.store.getState().payRules.map(({ validFrom }) => validFrom)).toEqual(['2026-04-01']);
});
