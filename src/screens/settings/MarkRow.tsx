import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../domain/limits';
import { useProfile } from '../../state/context';
import { useProfileActions, type BusinessMark } from '../../state/profile';
import { LinkRow } from '../../ui/rows';
import { usePalette } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useDialogs, type Choice } from '../shared/dialogs';
import { useNav } from '../shared/routes';
import { StoredPicture } from '../shared/StoredPicture';
import { useAction } from '../shared/useAction';
import { useImagePicker } from '../shared/useImagePicker';
import { useWords } from '../shared/words';

const styles = StyleSheet.create({
  preview: { width: 88, height: 44, borderRadius: radius.s, borderWidth: 1, overflow: 'hidden' },
});

/** The business's logo or signature. */
export function MarkRow({ mark }: { mark: BusinessMark }): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { paper, line } = usePalette();
  const { choose } = useDialogs();
  const actions = useProfileActions();
  const pickFrom = useImagePicker(limits.logoSide);
  const current = useProfile()[mark];
  const title = t(`business.${mark}`);
  const drawable = mark === 'signaturePath';

  const change = useAction(async () => {
    const choices: Choice<'draw' | 'pick' | 'remove'>[] = [
      { value: 'pick', icon: 'gallery', title: t('business.pick') },
    ];
    if (drawable) choices.unshift({ value: 'draw', icon: 'draw', title: t('business.draw') });
    if (current) choices.push({ value: 'remove', icon: 'delete', title: t('common.remove') });
    const choice =
      choices.length > 1
        ? await choose({ title, message: t('common.oldSheetsStay') }, choices)
        : 'pick';

    if (choice === 'draw') nav.navigate('BusinessSignature');
    if (choice === 'remove') await actions.removeMark(mark);
    const [picked] = choice === 'pick' ? await pickFrom.gallery(1) : [];
    if (picked) await actions.setPicture(mark, picked);
  }, t('common.notSaved'));

  return (
    <LinkRow
      icon={drawable ? 'draw' : 'gallery'}
      title={title}
      detail={current ? null : t('common.notSet')}
      onPress={change.run}
    >
      {!!current && (
        <View style={[styles.preview, { backgroundColor: paper, borderColor: line }]}>
          <StoredPicture name={current} fit="contain" />
        </View>
      )}
    </LinkRow>
  );
}
