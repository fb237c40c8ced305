import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findWorkingTimePreset,
  WORKING_TIME_PRESET_NAMES,
  WORKING_TIME_PRESETS,
  type WorkingTimeLimits,
} from '../../domain/working-time-limits';
import { Banner } from '../../shared/ui/Banner';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import { type LimitName, OPTIONAL_LIMIT_NAMES, REST_LIMIT_NAMES } from './limit-fields';
import { LimitRow } from './LimitRow';

export function WorkingTimeLimitsScreen(): ReactElement {
  const { t } = useTranslation(['limits', 'common']);
  const account = useAccount();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const showUndoToast = useUndoToast();
  const runWrite = useRunWrite();
  const activePreset = findWorkingTimePreset(limits);

  function saveLimits(workingTimeLimits: WorkingTimeLimits, message: string): void {
    runWrite(async () => {
      await updateSettings(account, { workingTimeLimits });
      showUndoToast(message, () => updateSettings(account, { workingTimeLimits: limits }));
    });
  }

  function renderLimitRow(name: LimitName): ReactElement {
    return (
      <LimitRow
        key={name}
        name={name}
        value={limits[name]}
        onChange={(value) => saveLimits({ ...limits, [name]: value }, t('common:status.saved'))}
      />
    );
  }

  return (
    <Screen>
      <Banner variant="info" message={t('note')} />
      <SectionHeader title={t('sections.rest')} />
      <RowGroup>{REST_LIMIT_NAMES.map(renderLimitRow)}</RowGroup>
      <SectionHeader title={t('sections.limits')} />
      <RowGroup>{OPTIONAL_LIMIT_NAMES.map(renderLimitRow)}</RowGroup>
      <SectionHeader title={t('sections.presets')} />
      <RowGroup>
        {WORKING_TIME_PRESET_NAMES.map((name) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === activePreset}
            title={t(`presets.${name}.name`)}
            subtitle={t(`presets.${name}.summary`)}
            leading={
              name === activePreset ? (
                <Icon name="radio_button_checked" size={22} color="accent" />
              ) : (
                <Icon name="radio_button_unchecked" size={22} color="secondary" />
              )
            }
            hasChevron={false}
            onPress={() => saveLimits(WORKING_TIME_PRESETS[name], t('presetApplied'))}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
