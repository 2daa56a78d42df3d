import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports';
import { fileUri } from './paths';

const fitWidth = 0;

export function PdfView({ path, label, backgroundColor, onError }: PdfViewProps): ReactElement {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={styles.fill}>
      <Pdf
        source={{ uri: fileUri(path) }}
        fitPolicy={fitWidth}
        renderActivityIndicator={() => <ActivityIndicator />}
        onError={onError}
        style={[styles.fill, { backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
