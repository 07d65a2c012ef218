import { useWords } from '../../store/hooks';
import type { Version } from '../../utils/claims/letterKinds';
import { LANGUAGE_OPTIONS } from '../../utils/i18n/languages';
import { present } from '../../utils/present';
import { ChoiceField } from '../components/Choices';

/** A text that left the app, or the letter as the claim now has it. */
export type VersionChoice = Version | 'CURRENT';

type Props = {
  /** The latest first. */
  versions: Version[];
  value: VersionChoice | null;
  onChange(choice: VersionChoice): void;
};

export function VersionField({ versions, ...choice }: Props) {
  const words = useWords();
  const { t } = words;
  const options = versions.map((version, index) => ({
    value: version,
    label: t('sending.versions.copy', {
      number: versions.length - index,
      date: words.day(version.writtenOn),
    }),
    detail: present([
      t(`letters.kinds.${version.kind}.name`),
      words.sums(version.asksFor),
      LANGUAGE_OPTIONS.find(({ value }) => value === version.letter.language)?.label,
    ]).join(' · '),
  }));

  return (
    <ChoiceField<VersionChoice>
      {...choice}
      label={t('sending.versions.label')}
      hint={t('sending.versions.hint')}
      options={[...options, { value: 'CURRENT', label: t('sending.versions.current') }]}
    />
  );
}
