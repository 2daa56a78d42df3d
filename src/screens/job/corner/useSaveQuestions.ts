import { overwrittenFields } from '../../../domain/forms/cornerForm';
import { cornerAt, type Corner } from '../../../domain/records/corner';
import { joinPresent } from '../../../domain/text';
import { useOpenJob } from '../../../state/openJob';
import { useDialogs } from '../../shared/dialogs';
import { useWords } from '../../shared/words';

/** Asks about whatever a save would lose or put wrong. Gives the corners to store, or null to stay. */
export function useSaveQuestions(): (corners: Corner[]) => Promise<Corner[] | null> {
  const t = useWords();
  const { choose, confirm } = useDialogs();
  const recorded = useOpenJob(({ detail }) => detail.corners);
  const unsaved = useOpenJob(({ form }) => form.corners);

  function lossesAt(corner: Corner): string[] {
    const { position } = corner;
    const fields = overwrittenFields(cornerAt(recorded, position), corner).map((field) =>
      t(`corner.field.${field}`),
    );
    const lost = joinPresent([...fields, unsaved[position] && t('corner.unsavedChanges')], ', ');
    return lost ? [`${t(`corner.label.${position}`)}: ${lost}`] : [];
  }

  /** A code noted before the tire was replaced would now print as the new tire's. */
  async function withRightDotCode(corner: Corner): Promise<Corner | null> {
    const before = cornerAt(recorded, corner.position);
    const isNowReplaced = corner.action === 'replaced' && before?.action !== 'replaced';
    if (!isNowReplaced || !corner.dotCode || corner.dotCode !== before?.dotCode) return corner;
    return choose<Corner>({ title: t('corner.whoseDot.title'), message: corner.dotCode }, [
      { value: corner, title: t('corner.whoseDot.fitted') },
      { value: { ...corner, dotCode: null }, title: t('corner.whoseDot.removed') },
    ]);
  }

  return async ([typed, ...ticked]) => {
    const own = typed && (await withRightDotCode(typed));
    if (!own) return null;
    const others = ticked.map((corner) =>
      corner.dotCode === typed.dotCode ? { ...corner, dotCode: own.dotCode } : corner,
    );
    const lost = others.flatMap(lossesAt);
    const message = [t('corner.overwriteMessage'), ...lost].join('\n');
    const agreed =
      lost.length === 0 ||
      (await confirm({ title: t('corner.overwriteTitle'), message, yes: t('corner.overwrite') }));
    return agreed ? [own, ...others] : null;
  };
}
