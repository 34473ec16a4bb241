import type { ReactNode } from 'react';

import { Page } from '@/components/Page/Page';
import { CardColumn, CardRow, RowCard } from '@/components/RowCard/RowCard';
import { Choices } from '@/components/SettingRows/Choices';
import { NumberSetting } from '@/components/SettingRows/NumberSetting';
import { PushedTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording } from '@/constants/wording/browsing';
import { settingRanges, settingRules } from '@/models/settings';
import { changeSettings, useSettings } from '@/stores/settingsStore';

const wording = browsingWording.settings;
const { min, max } = settingRanges.columns;
const columnCounts = Array.from({ length: max - min + 1 }, (_, step) => min + step);

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  return (
    <Page>
      <PushedTitleBar title={browsingWording.library.settings} />
      <CardColumn>
        <RowCard title={wording.grid}>
          <CardRow glyph="calendar-outline" title={wording.grouping} description={wording.groupingHint}>
            <Choices
              label={wording.grouping}
              values={settingRules.grouping.options}
              chosen={settings.grouping}
              nameOf={(grouping) => wording.groupings[grouping]}
              onChoose={(grouping) => changeSettings({ grouping })}
            />
          </CardRow>
          <CardRow glyph="grid-outline" title={wording.layout} description={wording.layoutHint}>
            <Choices
              label={wording.layout}
              values={settingRules.layout.options}
              chosen={settings.layout}
              nameOf={(layout) => wording.layouts[layout]}
              onChoose={(layout) => changeSettings({ layout })}
            />
          </CardRow>
          <CardRow glyph="apps-outline" title={wording.columns} description={wording.columnsHint}>
            <Choices
              label={wording.columns}
              values={columnCounts}
              chosen={settings.columns}
              nameOf={String}
              onChoose={(columns) => changeSettings({ columns })}
            />
          </CardRow>
        </RowCard>
        <RowCard title={wording.filters}>
          <CardRow glyph="time-outline" title={wording.recentDays} description={wording.recentDaysHint}>
            <NumberSetting
              name="recentDays"
              label={wording.recentDays}
              unit={wording.days}
              keypad="numeric"
              complaint={wording.wholeNumberNeeded}
            />
          </CardRow>
          <CardRow glyph="sparkles-outline" title={wording.highRes} description={wording.highResHint}>
            <NumberSetting
              name="highResMegapixels"
              label={wording.highRes}
              unit={wording.megapixels}
              keypad="decimal"
              complaint={wording.numberNeeded}
            />
          </CardRow>
        </RowCard>
        <RowCard title={wording.appearance}>
          <CardRow glyph="contrast-outline" title={wording.theme} description={wording.themeHint}>
            <Choices
              label={wording.theme}
              values={[wording.system]}
              chosen={wording.system}
              nameOf={String}
            />
          </CardRow>
        </RowCard>
        <RowCard title={wording.storage}>
          <CardRow
            glyph="lock-open-outline"
            title={wording.notEncrypted}
            description={wording.notEncryptedHint}
          />
          <CardRow
            glyph="warning-outline"
            title={wording.uninstalling}
            description={wording.uninstallingHint}
          />
        </RowCard>
      </CardColumn>
    </Page>
  );
}
