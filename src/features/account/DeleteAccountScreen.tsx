import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAccountFieldSchemas, describeFormFailure } from '../../services/account/account-forms';
import { deleteAccount } from '../../services/account/sign-out';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { FormFooter } from '../../shared/ui/FormFooter';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useRequestForm } from '../../shared/ui/use-request-form';
import { useAccount, useRuntime } from '../../state/context';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const runtime = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useRequestForm({
    initialValues: { password: '' },
    schema: z.object({ password: createAccountFieldSchemas().password }),
    async sendRequest({ password }) {
      const isConfirmed = await confirm({
        title: t('delete.confirmTitle'),
        message: t('delete.warningTitle'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(runtime, account, password);
      showToast(t('delete.done'));
    },
    describeFailure: (error) => describeFormFailure(error, { incorrect_password: 'password' }),
  });

  return (
    <Screen footer={<FormFooter form={form} variant="danger" submitLabel={t('delete.submit')} />}>
      <Banner variant="danger" title={t('delete.warningTitle')} message={t('delete.warningMessage')} />
      <RowGroup>
        <ListRow icon="cloud_off" title={t('delete.serverTitle')} subtitle={t('delete.serverMessage')} />
        <ListRow icon="mobile" title={t('delete.phoneTitle')} subtitle={t('delete.phoneMessage')} />
      </RowGroup>
      <Card>
        <TextField
          label={t('fields.password')}
          hint={t('delete.passwordHint')}
          {...form.bindField('password')}
          isPassword
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </Screen>
  );
}
