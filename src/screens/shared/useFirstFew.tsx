import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useWords } from './words';

/** The first few items and a button for more, so that a fleet of hundreds opens as quickly as one car. */
export function useFirstFew<T>(items: T[], few: number): [shown: T[], showMore: ReactNode] {
  const t = useWords();
  const [count, setCount] = useState(few);
  const hidden = items.length - count;
  return [
    items.slice(0, count),
    hidden > 0 && (
      <Button
        kind="quiet"
        label={t('common.showMore', { hidden })}
        onPress={() => setCount(count + 40)}
      />
    ),
  ];
}
