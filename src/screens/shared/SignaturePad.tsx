import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { isSignature, type Point, type Stroke } from '../../domain/signature';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { useBackButton } from '../../ui/useBackButton';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { column, radius, space } from '../../ui/tokens';
import { Ink } from './Ink';
import { useWords } from './words';

export interface Pad {
  /** What was drawn. If that is no signature, null, and the pad says so. */
  signature(): Stroke[] | null;
}

const styles = StyleSheet.create({
  area: { ...column, paddingHorizontal: space.l, paddingBottom: space.m },
  pad: { borderRadius: radius.l, borderWidth: 2, overflow: 'hidden' },
  line: { position: 'absolute', left: space.xl, right: space.xl, bottom: 44, height: 1 },
});

/** Android turns a stroke from the screen's edge into "back". This soon after a touch, it is not meant. */
const edgeStrokeMs = 1500;

/**
 * Goes outside any scrolling view, so that a stroke can never become a scroll. It holds the strokes
 * itself, so that a new point does not redraw the screen around it.
 */
export function SignaturePad({ ref, prompt }: { ref: Ref<Pad>; prompt: string }): ReactNode {
  const t = useWords();
  const { paper, outline, danger } = usePalette();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [checked, setChecked] = useState<Stroke[]>();
  const refused = checked === strokes && !isSignature(strokes);
  useImperativeHandle(ref, () => ({
    signature() {
      Keyboard.dismiss();
      setChecked(strokes);
      return isSignature(strokes) ? strokes : null;
    },
  }));
  const height = Math.min(240, useWindowDimensions().height / 4);
  const touchedAt = useRef(0);
  useBackButton(() => Date.now() - touchedAt.current < edgeStrokeMs);

  function pointOf({ x, y }: { x: number; y: number }): Point {
    touchedAt.current = Date.now();
    return [Math.round(x * 10) / 10, Math.round(Math.min(Math.max(y, 0), height) * 10) / 10];
  }
  const pan = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    // Keeps the callbacks, which set React state, on the JavaScript thread.
    disableReanimated: true,
    onBegin(event) {
      const point = pointOf(event);
      Keyboard.dismiss();
      setStrokes((all) => [...all, [point]]);
    },
    onUpdate(event) {
      const point = pointOf(event);
      setStrokes((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), point]]);
    },
  });

  return (
    <Stack style={styles.area}>
      <Row>
        <Stack fill>
          {refused ? (
            <Alert message={t('problem.noSignature')} />
          ) : (
            <Text kind="label">{prompt}</Text>
          )}
        </Stack>
        <Button
          kind="quiet"
          icon="erase"
          label={t('sign.clear')}
          onPress={() => setStrokes(() => [])}
        />
      </Row>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t('sign.pad')}
          collapsable={false}
          style={[
            styles.pad,
            { height, backgroundColor: paper, borderColor: refused ? danger : outline },
          ]}
        >
          <View style={[styles.line, { backgroundColor: outline }]} />
          <Svg width="100%" height="100%">
            {strokes.map((stroke, index) => (
              <Ink key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
    </Stack>
  );
}
