import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { boundsOf } from '../../domain/signature';
import { usePicture } from '../../state/media';
import { Tag } from '../../ui/Tag';
import { Ink } from './Ink';
import { useWords } from './words';

const margin = 8;

/** A photo, logo or signature from the book, filling its parent. */
export function StoredPicture({
  name,
  fit,
}: {
  name: string;
  fit: 'cover' | 'contain';
}): ReactNode {
  const t = useWords();
  const { data, error } = usePicture(name);
  const [failed, setFailed] = useState<string>();

  if (error || failed === name) {
    return (
      <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Tag text={t('photos.lost')} tone="danger" />
      </View>
    );
  }
  if (!data) return null;
  if ('uri' in data)
    return (
      <Image
        source={data}
        resizeMode={fit}
        onError={() => setFailed(name)}
        style={StyleSheet.absoluteFill}
      />
    );

  const { x, y, width, height } = boundsOf(data.strokes);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x - margin} ${y - margin} ${width + 2 * margin} ${height + 2 * margin}`}
    >
      {data.strokes.map((stroke, index) => (
        <Ink key={index} stroke={stroke} />
      ))}
    </Svg>
  );
}
