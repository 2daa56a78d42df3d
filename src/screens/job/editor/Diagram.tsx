import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../../domain/corners';
import { cornerAt } from '../../../domain/records/corner';
import { useOpenJob } from '../../../state/openJob';
import { Text } from '../../../ui/Text';
import { Asphalt } from '../../../ui/theme';
import { column, space } from '../../../ui/tokens';
import { useNav } from '../../shared/routes';
import { useWords } from '../../shared/words';
import { Car } from './Car';
import { Wheel } from './Wheel';

const styles = StyleSheet.create({
  road: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m, gap: space.s },
  vehicle: { ...column, maxWidth: 380, minHeight: 288, gap: space.l },
  axle: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  middle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '32%',
    width: '36%',
    justifyContent: 'center',
    gap: 2,
  },
  car: { width: '100%', aspectRatio: 1 / 2 },
});

export const Diagram = memo(function Diagram(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const corners = useOpenJob(({ detail }) => detail.corners);
  const unsaved = useOpenJob(({ form }) => Object.keys(form.corners).join());
  const wheel = (position: Position): ReactNode => (
    <Wheel
      position={position}
      corner={cornerAt(corners, position)}
      unsaved={unsaved.includes(position)}
      onPress={() => nav.navigate('Corner', { position })}
    />
  );
  return (
    <Asphalt style={styles.road}>
      <View style={styles.vehicle}>
        <View style={styles.middle}>
          <Text kind="caps" colour="muted" centred>
            {t('corner.front')}
          </Text>
          <View style={styles.car}>
            <Car corners={corners} />
          </View>
        </View>
        <View style={styles.axle}>
          {wheel('FL')}
          {wheel('FR')}
        </View>
        <View style={styles.axle}>
          {wheel('RL')}
          {wheel('RR')}
        </View>
      </View>
      <Text kind="small" colour="muted" centred>
        {t(corners.some(({ treadValue }) => treadValue) ? 'corner.singlePoints' : 'job.tapAWheel')}
      </Text>
    </Asphalt>
  );
});
