import { useState, type ReactNode } from 'react';
import { foldForSearch } from '../../domain/search';
import { usStates } from '../../domain/usStates';
import { Icon } from '../../ui/Icon';
import { RowCard, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { useOverlay } from '../../ui/overlays';
import { TouchRow } from '../../ui/rows';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OverlayPage } from './OverlayPage';
import { SearchBox } from './SearchBox';
import { useWords } from './words';

function StatePicker({
  current,
  close,
}: {
  current: string | null;
  close(code: string | null): void;
}): ReactNode {
  const t = useWords();
  const [search, setSearch] = useState('');
  const sought = foldForSearch(search);
  const states = usStates.filter(
    ({ code, name }) => foldForSearch(name).includes(sought) || foldForSearch(code) === sought,
  );
  return (
    <OverlayPage
      title={t('place.state')}
      onCancel={() => close(null)}
      tools={
        <SearchBox value={search} onChangeText={setSearch} placeholder={t('place.stateName')} />
      }
    >
      <Body>
        {states.length === 0 ? (
          <EmptyState icon="search" title={t('place.noState')} />
        ) : (
          <Stack role="radiogroup" aria-label={t('place.stateName')}>
            <RowCard>
              {states.map(({ code, name }) => (
                <TouchRow
                  key={code}
                  role="radio"
                  aria-checked={code === current}
                  label={name}
                  onPress={() => close(code)}
                >
                  <Text kind="strong" style={{ flex: 1 }}>
                    {name}
                  </Text>
                  {code === current ? (
                    <Icon name="check" />
                  ) : (
                    <Text kind="caps" colour="muted">
                      {code}
                    </Text>
                  )}
                </TouchRow>
              ))}
            </RowCard>
          </Stack>
        )}
      </Body>
    </OverlayPage>
  );
}

/** Gives the code of the state that was chosen, or null if none was. */
export function useStatePicker(): (current: string | null) => Promise<string | null> {
  const show = useOverlay();
  return (current) => show<string>((close) => <StatePicker current={current} close={close} />);
}
