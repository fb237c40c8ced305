import { type ReactElement, useState } from 'react';

import type { IconName } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { type Option, OptionSheet } from '../../shared/ui/OptionSheet';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import type { Settings } from '../../storage/settings';

type ChoiceRowProps<Name extends 'theme' | 'language'> = {
  settingName: Name;
  title: string;
  icon: IconName;
  options: Option<Settings[Name]>[];
};

export function ChoiceRow<Name extends 'theme' | 'language'>({
  settingName,
  title,
  icon,
  options,
}: ChoiceRowProps<Name>): ReactElement {
  const account = useAccount();
  const runWrite = useRunWrite();
  const value = useAccountState((state) => state.settings[settingName]);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={(nextValue) => runWrite(() => updateSettings(account, { [settingName]: nextValue }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
