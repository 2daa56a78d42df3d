import type { ReactNode } from 'react';
import { useAnalyticsChoice } from '../../state/analyticsChoice';
import { SwitchRow } from '../../ui/rows';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

export function AnalyticsSwitch(): ReactNode {
  const t = useWords();
  const { enabled, choose } = useAnalyticsChoice();
  const change = useAction(choose, t('common.notSaved'));
  return (
    <SwitchRow
      title={t('settings.analytics')}
      detail={t('settings.analyticsDetail')}
      on={enabled === true}
      onChange={change.run}
    />
  );
}
