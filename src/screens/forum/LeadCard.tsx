import { useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { forumName } from '../../utils/claims/describe';
import { forumClosesOn, forumOpensOn } from '../../utils/claims/forum';
import { termsOf } from '../../utils/claims/matter';
import type { Forum } from '../../utils/terms/terms';
import { Spread, Stack } from '../components/Layout';
import { Slip } from '../components/Slip';
import { Heading, Text } from '../components/Text';

type Props = { claim: Claim; forum: Forum };

/** Who takes the claim, what it can do, and between which days. */
export function LeadCard({ claim, forum }: Props) {
  const words = useWords();
  const { t } = words;
  const { regulatorId } = termsOf(claim);
  const opensOn = forumOpensOn(claim, forum);
  const closesOn = forumClosesOn(claim, forum);
  const { count, unit } = forum.wait;

  const who = (
    <Stack gap="xs">
      {regulatorId && (
        <Text variant="small" color="onHeroMuted">
          {t('forum.lead', { country: words.country(regulatorId) })}
        </Text>
      )}
      <Heading variant="heading" color="accent">
        {forumName(words, claim, forum)}
      </Heading>
      <Text color="onHero">
        {forum.kind === 'UNKNOWN_SCHEME'
          ? t('forum.unknownScheme.body')
          : t(`forum.powers.${forum.power}`)}
      </Text>
    </Stack>
  );
  return (
    <Slip look="hero" top={who}>
      <Stack gap="s">
        {opensOn && <Day label={t('forum.opensOn')} day={opensOn} />}
        {closesOn && <Day label={t('forum.closesOn')} day={closesOn} />}
        <Text variant="caption" color="onHeroMuted">
          {t(`forum.wait.${unit}`, { count })}
        </Text>
        {forum.windows.map(
          ({ from, months }) =>
            (from === 'DEMAND' || from === 'REFUSAL') && (
              <Text key={from} variant="caption" color="onHeroMuted">
                {t(`forum.window.${from}`, { months })}
              </Text>
            ),
        )}
      </Stack>
    </Slip>
  );
}

function Day({ label, day }: { label: string; day: CalendarDay }) {
  const words = useWords();
  return (
    <Spread>
      <Text variant="small" color="onHero">
        {label}
      </Text>
      <Text variant="strong" color="onHero">
        {words.day(day)}
      </Text>
    </Spread>
  );
}
