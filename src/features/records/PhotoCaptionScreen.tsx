import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '../../shared/navigation/routes';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { bindTextField } from '../../shared/ui/form';
import { Screen } from '../../shared/ui/Screen';
import { TextField } from '../../shared/ui/TextField';
import { Thumbnail } from '../../shared/ui/Thumbnail';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { getPhotoUri, savePhotoCaption } from '../../state/photo-actions';
import { createCaptionSchema } from './form-schemas';

export function PhotoCaptionScreen({ route }: RootScreenProps<'PhotoCaption'>): ReactElement {
  const { t } = useTranslation('records');
  const account = useAccount();
  const showToast = useToast();
  const { photo } = route.params;

  const { form } = useRecordForm({
    title: t('photos.tile'),
    initialValues: { caption: photo.caption },
    schema: createCaptionSchema(),
    async saveRecord({ caption }) {
      await savePhotoCaption(account, photo.id, caption.trim());
      showToast(t('photos.captionSaved'));
    },
  });

  return (
    <Screen background="plain">
      <Thumbnail uri={getPhotoUri(account, photo)} style={styles.thumbnail} />
      <TextField
        {...bindTextField(form, 'caption')}
        label={t('photos.caption')}
        hint={t('photos.captionHint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submitForm()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 128, alignSelf: 'center' },
});
