import type { ReactNode } from 'react';
import { useAd } from '../../state/adFree';
import { usePorts } from '../../state/context';
import { Icon } from '../../ui/Icon';
import { Divider, Stack } from '../../ui/layout';
import { TouchRow } from '../../ui/rows';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/tokens';
import { useWords } from './words';

/** Takes no room unless there is an ad to show. Like all else about ads, its link fails silently. */
export function AdBanner(): ReactNode {
  const t = useWords();
  const { links } = usePorts();
  const ad = useAd();
  if (!ad) return null;
  return (
    <Stack>
      <Divider />
      <TouchRow
        role="link"
        label={`${t('ads.spoken')}: ${ad.title}. ${ad.body}`}
        onPress={() => void links.open(ad.url).catch(() => undefined)}
        style={[column, { paddingVertical: space.s }]}
      >
        <Tag text={t('ads.label')} tone="neutral" />
        <Stack fill>
          <Text kind="label" numberOfLines={1}>
            {ad.title}
          </Text>
          <Text kind="small" colour="muted" numberOfLines={1}>
            {ad.body}
          </Text>
        </Stack>
        <Icon name="external" colour="muted" size={18} />
      </TouchRow>
    </Stack>
  );
}
