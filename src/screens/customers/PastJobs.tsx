import type { ReactNode } from 'react';
import type { JobScope } from '../../state/jobs';
import { Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/tokens';
import { JobList } from '../shared/JobList';
import { useWords } from '../shared/words';

/** A customer's or vehicle's details, scrolling on into its jobs. */
export function PastJobs({ scope, children }: { scope: JobScope; children: ReactNode }): ReactNode {
  const t = useWords();
  return (
    <JobList
      scope={scope}
      header={
        <Stack gap="xl" style={[column, { padding: space.l, paddingBottom: space.s }]}>
          {children}
          <Section title={t('sections.Jobs')} />
        </Stack>
      }
      empty={
        <Text colour="muted" style={[column, { paddingHorizontal: space.l }]}>
          {t('customer.noJobs')}
        </Text>
      }
    />
  );
}
