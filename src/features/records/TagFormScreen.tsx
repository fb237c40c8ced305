import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Tag } from '../../domain/day-records';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { TAG_COLOR_NAMES } from '../../shared/theme/colors';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { bindTextField } from '../../shared/ui/form';
import { Screen } from '../../shared/ui/Screen';
import { TextField } from '../../shared/ui/TextField';
import { useToast } from '../../shared/ui/Toast';
import { useAccount, useAccountState } from '../../state/context';
import { deleteTag, saveTag } from '../../state/tag-actions';
import { createTagSchema } from './form-schemas';
import { useDayCountsByTagId } from './tag-hooks';
import { TagColorPicker } from './TagColorPicker';

export function TagFormScreen({ route }: RootScreenProps<'TagForm'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const { tag, date } = route.params;
  const [id] = useState(() => tag?.id ?? createUuid());
  const otherTags = useAccountState((state) => state.tags).filter((other) => other.id !== id);
  const dayCount = useDayCountsByTagId().get(id) ?? 0;

  const { form, writeAndClose } = useRecordForm({
    title: t(tag ? 'tags.edit' : 'tags.new'),
    initialValues: { name: tag?.name ?? '', color: tag?.color ?? findUnusedColor(otherTags) },
    schema: createTagSchema(otherTags),
    async saveRecord({ name, color }) {
      await saveTag(account, { id, name: name.trim(), color }, date);
      showToast(t(date ? 'tags.added' : 'tags.saved'));
    },
  });

  async function confirmAndDelete({ name }: Tag): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tags.deleteTitle', { name }),
      message: dayCount === 0 ? t('tags.deleteUnusedMessage') : t('tags.deleteMessage', { count: dayCount }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    writeAndClose(async () => {
      await deleteTag(account, id);
      showToast(t('tags.deleted'));
    });
  }

  return (
    <Screen background="plain">
      <TextField
        {...bindTextField(form, 'name')}
        label={t('tags.name')}
        placeholder={t('tags.namePlaceholder')}
        autoFocus={tag === undefined}
        returnKeyType="done"
      />
      <TagColorPicker value={form.values.color} onChange={(color) => void form.setFieldValue('color', color)} />
      {tag && (
        <Button variant="danger" icon="delete" label={t('tags.delete')} onPress={() => void confirmAndDelete(tag)} />
      )}
    </Screen>
  );
}

/** The first colour once every one is in use. */
function findUnusedColor(tags: readonly Tag[]): string {
  return TAG_COLOR_NAMES.find((colorName) => !tags.some(({ color }) => color === colorName)) ?? TAG_COLOR_NAMES[0];
}
