import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Alert } from './Alert';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, target, typeScale } from './tokens';

/** The keyboard that each kind of text wants. */
const keyboards = {
  sentence: { autoCapitalize: 'sentences' },
  paragraph: { autoCapitalize: 'sentences', multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  plate: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  verbatim: { autoCapitalize: 'none', autoCorrect: false, spellCheck: false },
  number: { inputMode: 'decimal', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'enterKeyHint'
> {
  label: string;
  /** What is shown above the field, if not the label. Null for nothing. */
  caption?: string | null;
  value: string;
  onChangeText(text: string): void;
  kind?: keyof typeof keyboards;
  error?: string;
  hint?: string | null;
  /** Inside the field's outline. */
  before?: ReactNode;
  after?: ReactNode;
  /** Outside it, on the same line while there is room. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 84, borderRadius: radius.m },
  input: {
    flex: 1,
    width: 0,
    minHeight: target.any,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: 18,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  number: {
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  long: { minHeight: 132 },
  paragraph: {
    minHeight: 68,
    maxHeight: 220,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
  },
});

export function Field({
  label,
  caption = label,
  kind = 'sentence',
  error,
  hint,
  before,
  after,
  beside,
  ...input
}: FieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const borderWidth = error || focused ? 2 : 1;
  const box = {
    borderWidth,
    paddingVertical: 3 - borderWidth,
    paddingLeft: space.m + 2 - borderWidth,
    paddingRight: space.s + 2 - borderWidth,
    borderColor: error ? palette.danger : focused ? palette.chosen : palette.outline,
    backgroundColor: error ? palette.dangerWash : palette.surface,
  };
  return (
    <Stack gap="xs">
      {caption !== null && (
        <Text kind="label" aria-hidden>
          {caption}
        </Text>
      )}
      <Row wrap>
        <Row style={[styles.box, box]}>
          {before}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            accessibilityHint={error}
            autoComplete="off"
            maxFontSizeMultiplier={2}
            placeholderTextColor={palette.muted}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              styles.input,
              (kind === 'number' || kind === 'paragraph') && styles[kind],
              kind === 'paragraph' && input.value.length > 60 && styles.long,
              { color: palette.text },
            ]}
            {...keyboards[kind]}
            {...input}
          />
          {after}
        </Row>
        {beside}
      </Row>
      <Alert message={error} />
      {!!hint && !error && (
        <Text kind="small" colour="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
