import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { useWords } from './words';

export function SearchBox(
  props: Pick<FieldProps, 'value' | 'onChangeText' | 'placeholder' | 'autoFocus'>,
): ReactNode {
  const t = useWords();
  return (
    <Field
      label={t('common.search')}
      caption={null}
      kind="verbatim"
      enterKeyHint="search"
      before={<Icon name="search" colour="muted" />}
      after={
        !!props.value && (
          <IconButton
            icon="close"
            label={t('common.clearText')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
