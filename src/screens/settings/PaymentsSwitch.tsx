import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { formatTotals } from '../../domain/money';
import { usePorts, useProfile } from '../../state/context';
import { useFirstFinishedAfter } from '../../state/jobs';
import { useTotalOwed } from '../../state/payments';
import { useProfileActions } from '../../state/profile';
import { SwitchRow } from '../../ui/rows';
import { useDialogs } from '../shared/dialogs';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

/** Asks where to start from, so that switching it on does not turn years of jobs into debts. */
export function PaymentsSwitch(): ReactNode {
  const t = useWords();
  const { now } = usePorts();
  const { choose, confirm } = useDialogs();
  const { update } = useProfileActions();
  const firstJobAt = useFirstFinishedAfter(null);

  const owed = useTotalOwed();
  const mayStop = async (): Promise<boolean> =>
    owed.length === 0 ||
    confirm({
      title: t('payment.stopTitle'),
      message: t('payment.stopMessage', { amount: formatTotals(owed) }),
      yes: t('payment.stop'),
    });

  const change = useAction(async (on: boolean) => {
    if (!on) return (await mayStop()) && update({ paymentsSince: null });
    const today = startOfDay(now()).toISOString();
    if (!firstJobAt || firstJobAt >= today) return update({ paymentsSince: today });
    const paymentsSince = await choose(
      { title: t('payment.since.title'), message: t('payment.since.message') },
      [
        { value: today, title: t('payment.since.today') },
        { value: startOfMonth(now()).toISOString(), title: t('payment.since.month') },
        { value: firstJobAt, title: t('payment.since.ever') },
      ],
    );
    if (paymentsSince) await update({ paymentsSince });
  }, t('common.notSaved'));

  return (
    <SwitchRow
      title={t('payment.track')}
      detail={t('payment.trackDetail')}
      on={useProfile().paymentsSince !== null}
      onChange={change.run}
    />
  );
}
