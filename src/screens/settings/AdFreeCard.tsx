import type { ReactNode } from 'react';
import { joinPresent } from '../../domain/text';
import { useEntitlement, useUnlockPrice } from '../../state/adFree';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

export function AdFreeCard(): ReactNode {
  const t = useWords();
  const entitlement = useEntitlement();
  const price = useUnlockPrice();
  const buy = useAction(entitlement.buy);
  const restore = useAction(entitlement.restore);
  const { adFree, news } = entitlement;
  return (
    <Card gap="m">
      <Text>{t(adFree ? 'ads.unlocked' : 'ads.offer')}</Text>
      {news && <Notice text={t(`ads.news.${news}`)} />}
      {!adFree && (
        <Button
          kind="main"
          label={joinPresent([t('ads.buy'), price], ' · ')}
          busy={buy.busy}
          onPress={buy.run}
        />
      )}
      <Button label={t('ads.restore')} busy={restore.busy} onPress={restore.run} />
    </Card>
  );
}
