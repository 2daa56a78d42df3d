import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Position } from '../../../domain/corners';
import { lacksTorque } from '../../../domain/finishRules';
import { readingOf, type Corner } from '../../../domain/records/corner';
import { joinPresent } from '../../../domain/text';
import { shownReading } from '../../../i18n/shownReading';
import { useProfile } from '../../../state/context';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';
import { useWords } from '../../shared/words';

interface Props {
  position: Position;
  corner: Corner | undefined;
  unsaved: boolean;
  onPress(): void;
}

/** Notches down both shoulders of a tire, in a box 100 by 100. */
const shoulders = [16, 27, 38, 49, 60, 71, 82]
  .map((y) => `M0 ${y}l7-3v3l-7 3zM100 ${y}l-7-3v3l7 3z`)
  .join('');

const styles = StyleSheet.create({
  wheel: {
    width: '32%',
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.m,
    paddingHorizontal: '1.5%',
    borderRadius: 22,
    borderWidth: 2,
    overflow: 'hidden',
  },
});

export function Wheel({ position, corner, unsaved, onPress }: Props): ReactNode {
  const t = useWords();
  const { surface, ground, accent, outline, danger } = usePalette();
  const { units } = useProfile();
  const reading = readingOf(corner, 'tread');
  const tread = reading && shownReading(t, reading, units.tread);
  const label = t(`corner.label.${position}`);
  const action = corner && t(`corner.action.${corner.action}`);
  const from =
    corner?.rotatedFrom && t('corner.from', { corner: t(`corner.label.${corner.rotatedFrom}`) });
  const remarks = joinPresent([tread?.enteredAs, from], '\n');
  const warning = unsaved ? t('corner.unsaved') : lacksTorque(corner) && t('corner.noTorque');
  return (
    <Touch
      label={joinPresent(
        [
          label,
          t(`corner.name.${position}`),
          action ?? t('corner.nothingRecorded'),
          tread?.text,
          remarks,
          warning,
        ],
        ', ',
      )}
      onPress={onPress}
      style={[
        styles.wheel,
        { backgroundColor: surface, borderColor: warning ? danger : corner ? accent : outline },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          aria-hidden
        >
          <Path d={shoulders} fill={ground} />
        </Svg>
      </View>
      <Text kind="title">{label}</Text>
      {action ? (
        <Tag text={action} tone="accent" />
      ) : (
        <Text kind="heading" colour="muted">
          —
        </Text>
      )}
      {tread && (
        <Text kind="strong" centred>
          {tread.text}
        </Text>
      )}
      {!!remarks && (
        <Text kind="small" colour="muted" centred>
          {remarks}
        </Text>
      )}
      {!!warning && (
        <Text kind="label" colour="danger" centred>
          {warning}
        </Text>
      )}
    </Touch>
  );
}
