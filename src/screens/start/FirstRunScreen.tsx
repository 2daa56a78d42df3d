import { useState, type ReactNode } from 'react';
import { readForm } from '../../domain/form';
import { readBusinessName, readPlace } from '../../domain/forms/businessForm';
import { usualUnits } from '../../domain/readings';
import { likelyRegion, type Region } from '../../domain/region';
import { usePorts } from '../../state/context';
import { useProfileActions } from '../../state/profile';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { RowCard, Section, Stack } from '../../ui/layout';
import { Body, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Asphalt } from '../../ui/theme';
import { column, space } from '../../ui/tokens';
import { RestoreRow } from '../backup/RestoreRow';
import { AnalyticsSwitch } from '../settings/AnalyticsSwitch';
import { RegionChoice, StateChoice, UnitChoices } from '../shared/PlaceFields';
import { TreadMark } from '../shared/TreadMark';
import { useAction } from '../shared/useAction';
import { useFields } from '../shared/useFields';
import { RegionContext, useRegion, useWords } from '../shared/words';

function Questions({ onRegion }: { onRegion(region: Region): void }): ReactNode {
  const t = useWords();
  const region = useRegion();
  const [usState, setUsState] = useState<string | null>(null);
  const [units, setUnits] = useState(usualUnits[region]);
  const [name, setName] = useState('');
  const { value, problems } = readForm((field) => ({
    ...readPlace(field, { region, usState }),
    name: readBusinessName(field, name),
    units,
  }));
  const fields = useFields(problems);
  const { scroller } = fields;
  const profile = useProfileActions();
  const start = useAction(
    async () => fields.check() && profile.create(value),
    t('common.notSaved'),
  );

  function chooseRegion(chosen: Region): void {
    onRegion(chosen);
    setUnits(usualUnits[chosen]);
  }

  const banner = (
    <Asphalt>
      <Stack style={[column, { paddingHorizontal: space.l, paddingBottom: space.l }]}>
        <Text colour="muted">{t('firstRun.promise')}</Text>
      </Stack>
      <TreadMark />
    </Asphalt>
  );
  const footer = (
    <>
      <Alert message={fields.error('usState')} />
      <Button kind="main" label={t('firstRun.start')} busy={start.busy} onPress={start.run} />
    </>
  );
  return (
    <Screen title={t('appName')} footer={footer}>
      <Body ref={scroller} banner={banner}>
        <Section title={t('place.region')}>
          <RegionChoice value={region} onChange={chooseRegion} />
          {region === 'US' && <StateChoice value={usState} onChange={setUsState} />}
        </Section>
        <Field
          kind="name"
          label={t('business.name')}
          hint={t('firstRun.nameHint')}
          value={name}
          onChangeText={setName}
          {...fields.bind('name')}
        />
        <Section title={t('units.title')}>
          <UnitChoices value={units} onChange={setUnits} />
        </Section>
        <RowCard>
          <RestoreRow detail={t('firstRun.restoreHint')} />
          <AnalyticsSwitch />
        </RowCard>
      </Body>
    </Screen>
  );
}

export function FirstRunScreen(): ReactNode {
  const { now } = usePorts();
  const [region, setRegion] = useState(() => likelyRegion(now()));
  return (
    <RegionContext value={region}>
      <Questions onRegion={setRegion} />
    </RegionContext>
  );
}
