import { useQuery } from '@tanstack/react-query';
import { usePorts } from './context';

export function useAnalyticsChoice(): {
  enabled: boolean | undefined;
  choose(enabled: boolean): Promise<void>;
} {
  const { analytics } = usePorts();
  const { data, refetch } = useQuery({
    queryKey: ['analytics'],
    queryFn: () => analytics.isEnabled(),
  });
  return {
    enabled: data,
    async choose(enabled) {
      await analytics.setEnabled(enabled);
      await refetch();
    },
  };
}
