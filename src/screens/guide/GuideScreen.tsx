import { useToday, useWords } from '../../store/hooks';
import {
  GUIDE_TOPICS,
  guideOn,
  type GuideLine,
  type GuideTopic,
} from '../../utils/flight/advice/airportGuide';
import { BagGuide } from '../bag/BagGuide';
import type { IconName } from '../components/Icon';
import { Point } from '../components/Notice';
import { Fact } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';

const ICONS: Record<GuideTopic, IconName> = {
  care: 'silverware-fork-knife',
  choice: 'call-split',
  otherAirlines: 'airplane-search',
  stay: 'clock-alert-outline',
  connection: 'transit-connection-variant',
  denied: 'account-cancel-outline',
  diverted: 'directions-fork',
  sums: 'cash-multiple',
  keep: 'folder-outline',
};

export function GuideScreen() {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  return (
    <Screen title={t('guide.title')}>
      <Text color="muted">{t('guide.intro')}</Text>
      {GUIDE_TOPICS.map(topic => (
        <Topic key={topic} icon={ICONS[topic]} title={t(`guide.${topic}.title`)}>
          {guideOn(topic, today, words).map((line, index) => (
            <Line key={index} line={line} />
          ))}
        </Topic>
      ))}
      <BagGuide />
    </Screen>
  );
}

function Line({ line }: { line: GuideLine }) {
  if ('item' in line) return <Point tone="good" text={line.item} />;
  return 'text' in line ? <Text variant="small">{line.text}</Text> : <Fact {...line} />;
}
