import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../ui/HeaderButton';
import { useRootNavigation } from './routes';

type FormHeaderOptions = { title: string; onSave: () => void; isSaving: boolean; saveLabel?: string };

/** Puts Cancel, `title` and Save in the header of a form screen. */
export function useFormHeader({ title, onSave, isSaving, saveLabel }: FormHeaderOptions): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  // The header is not rebuilt on every keystroke, so it reads the current callback through a ref.
  const onSaveRef = useRef(onSave);
  useEffect(() => {
    onSaveRef.current = onSave;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => <HeaderButton variant="secondary" label={t('actions.cancel')} onPress={navigation.goBack} />,
      headerRight: () => (
        <HeaderButton
          label={saveLabel ?? t('actions.save')}
          isDisabled={isSaving}
          onPress={() => onSaveRef.current()}
        />
      ),
    });
  }, [navigation, t, title, isSaving, saveLabel]);
}
