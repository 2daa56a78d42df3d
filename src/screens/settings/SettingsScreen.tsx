import type { ReactNode } from 'react';
import { movedTo } from '../../domain/records/profile';
import type { Region } from '../../domain/region';
import { ruleFor } from '../../domain/thresholds';
import { taxLabel } from '../../i18n/priceRows';
import { useDevice, useProfile, useSession } from '../../state/context';
import { useProfileActions } from '../../state/profile';
import { Segmented } from '../../ui/choices';
import { RowCard, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SectionPage } from '../shared/Page';
import { RegionChoice, StateChoice, UnitChoices } from '../shared/PlaceFields';
import { useNav } from '../shared/routes';
import { useAction } from '../shared/useAction';
import { useStatePicker } from '../shared/useStatePicker';
import { useWords } from '../shared/words';
import { AdFreeCard } from './AdFreeCard';
import { AnalyticsSwitch } from './AnalyticsSwitch';
import { MarkRow } from './MarkRow';
import { PaymentsSwitch } from './PaymentsSwitch';

const themes = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const profile = useProfile();
  const { rules } = useSession();
  const pickState = useStatePicker();
  const update = useAction(useProfileActions().update, t('common.notSaved'));
  const theme = useDevice((device) => device.theme);
  const changeDevice = useAction(
    useDevice((device) => device.change),
    t('common.notSaved'),
  );

  async function changeRegion(region: Region): Promise<void> {
    if (region === 'UK') return update.run(movedTo(profile, { region, usState: null }));
    const usState = await pickState(profile.usState);
    if (usState) update.run(movedTo(profile, { region, usState }));
  }

  return (
    <SectionPage title={t('sections.Settings')}>
      <Body>
        <Section title={t('settings.onSheets')}>
          <RowCard>
            <LinkRow
              icon="business"
              title={t('business.title')}
              detail={profile.name || t('common.notSet')}
              onPress={() => nav.navigate('Business')}
            />
            <MarkRow mark="logoPath" />
            <MarkRow mark="signaturePath" />
          </RowCard>
        </Section>
        <Section title={t('place.region')}>
          <RegionChoice value={profile.region} onChange={(region) => void changeRegion(region)} />
          {profile.region === 'US' && (
            <StateChoice value={profile.usState} onChange={(usState) => update.run({ usState })} />
          )}
          <Text kind="small" colour="muted">
            {t('settings.regionHint')}
          </Text>
        </Section>
        <Section title={t('units.title')}>
          <UnitChoices value={profile.units} onChange={(units) => update.run({ units })} />
        </Section>
        <Section title={t('settings.money')}>
          <RowCard>
            <LinkRow
              icon="tax"
              title={t('price.tax')}
              detail={profile.tax ? taxLabel(t, profile.tax) : t('common.notSet')}
              onPress={() => nav.navigate('UsualTax')}
            />
            <PaymentsSwitch />
          </RowCard>
        </Section>
        <Section title={t('settings.theme')}>
          <Segmented
            label={t('settings.theme')}
            options={themes.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(chosen) => changeDevice.run({ theme: chosen })}
          />
        </Section>
        <Section title={t('ads.title')}>
          <AdFreeCard />
        </Section>
        <Section title={t('settings.privacy')}>
          <RowCard>
            <AnalyticsSwitch />
          </RowCard>
        </Section>
        <Section title={t('settings.about')}>
          <Text kind="small" colour="muted">{`${t('settings.tool')} ${t('notice')}`}</Text>
          <Text kind="small" colour="muted">
            {ruleFor(profile, rules).wording}
          </Text>
        </Section>
      </Body>
    </SectionPage>
  );
}
