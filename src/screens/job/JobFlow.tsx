import { useFocusEffect } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { JobDetail } from '../../domain/records/job';
import { useSession } from '../../state/context';
import { useJobToOpen } from '../../state/jobs';
import { createOpenJob, OpenJobContext } from '../../state/openJob';
import { markPlace, reportTo } from '../../state/session';
import { useNav, type JobRoutes, type RouteOf } from '../shared/routes';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { WaitingPage } from '../shared/Waiting';
import { RegionContext } from '../shared/words';
import { CornerScreen } from './corner/CornerScreen';
import { EditorScreen } from './editor/EditorScreen';
import { PaymentsScreen } from './finished/PaymentsScreen';
import { SheetScreen } from './finished/SheetScreen';
import { BreakdownScreen } from './price/BreakdownScreen';
import { SignScreen } from './SignScreen';

const Flow = createNativeStackNavigator<JobRoutes>();

function OpenedJob({ detail }: { detail: JobDetail }): ReactNode {
  const session = useSession();
  const nav = useNav();
  const [store] = useState(() => createOpenJob(session, detail));
  const finished = useStore(store, (open) => open.detail.job.status === 'finished');
  useLeaveGuard(useStore(store, ({ saveError }) => !!saveError));
  useEffect(
    () => nav.addListener('beforeRemove', () => void markPlace(session, null)),
    [nav, session],
  );

  // The customer or vehicle may have been edited on a screen above.
  const wasCovered = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasCovered.current) store.getState().reload().catch(reportTo(session));
      return () => void (wasCovered.current = true);
    }, [store, session]),
  );

  return (
    <OpenJobContext value={store}>
      <RegionContext value={detail.job.region}>
        <Flow.Navigator screenOptions={{ headerShown: false }}>
          {finished ? (
            <>
              <Flow.Screen name="Sheet" component={SheetScreen} />
              <Flow.Screen name="Payments" component={PaymentsScreen} />
            </>
          ) : (
            <>
              <Flow.Screen name="Editor" component={EditorScreen} initialParams={{}} />
              <Flow.Screen
                name="Corner"
                component={CornerScreen}
                options={{ animation: 'slide_from_bottom', animationDuration: 200 }}
              />
              <Flow.Screen name="Breakdown" component={BreakdownScreen} />
              <Flow.Screen name="Sign" component={SignScreen} options={{ gestureEnabled: false }} />
            </>
          )}
        </Flow.Navigator>
      </RegionContext>
    </OpenJobContext>
  );
}

/** One job's screens, which share its store and speak its region's words. */
export function JobFlow({ route }: RouteOf<'Job'>): ReactNode {
  const read = useJobToOpen(route.params.id, useId());
  return read.data ? <OpenedJob detail={read.data} /> : <WaitingPage read={read} />;
}
