import { useWords } from '../../store/hooks';
import { airlineLiable, type MontrealMatter } from '../../utils/baggage/matters';
import { consumerCentresFor, secondBodyFor } from '../../utils/baggage/rules/forum';
import { LinkButton } from '../components/Button';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import type { Task } from '../hooks/useTask';
import { useBrowser } from './useBrowser';

/** For a claim under the Convention, which no aviation regulator polices. */
export function OtherHelp({ matter, task }: { matter: MontrealMatter; task: Task }) {
  const { t } = useWords();
  const open = useBrowser(task);
  const secondBody = secondBodyFor(matter.forumState);
  const centresUrl = consumerCentresFor(airlineLiable(matter));
  return (
    <>
      {secondBody && (
        <Topic icon="bank-outline" title={secondBody.name}>
          <Text variant="small">{t('bag.forum.secondBody')}</Text>
          <LinkButton
            icon="open-in-new"
            label={t('bag.forum.openSecondBody')}
            onPress={() => open(secondBody.url)}
          />
        </Topic>
      )}
      {centresUrl && (
        <Topic icon="account-voice" title={t('bag.forum.consumerCentre')}>
          <Text variant="small">{t('bag.forum.consumerCentreBody')}</Text>
          <LinkButton
            icon="open-in-new"
            label={t('bag.forum.findCentre')}
            onPress={() => open(centresUrl)}
          />
        </Topic>
      )}
    </>
  );
}
