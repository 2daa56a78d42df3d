import { useState, type ReactNode } from 'react';
import type { Vehicle } from '../../domain/records/customer';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/layout';
import { useWords } from './words';

interface Props {
  vehicles: Vehicle[];
  row(vehicle: Vehicle): ReactNode;
  children?: ReactNode;
}

/** A customer's vehicles, a few at first, so that a fleet of hundreds opens as quickly as one car. */
export function Fleet({ vehicles, row, children }: Props): ReactNode {
  const t = useWords();
  const [shown, setShown] = useState(8);
  const hidden = vehicles.length - shown;
  return (
    <RowCard>
      {vehicles.slice(0, shown).map(row)}
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={t('vehicle.showMore', { count: hidden })}
          onPress={() => setShown(shown + 40)}
        />
      )}
      {children}
    </RowCard>
  );
}
