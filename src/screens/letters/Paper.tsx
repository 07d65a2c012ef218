import type { Letter, TextBlock } from '../../utils/documents/document';
import { blockText } from '../../utils/documents/toText';
import { Card } from '../components/Layout';
import { Text } from '../components/Text';
import type { typeScale } from '../theme/metrics';

const VARIANTS: Record<TextBlock['type'], keyof typeof typeScale> = {
  title: 'strong',
  heading: 'smallStrong',
  paragraph: 'small',
  lines: 'small',
  list: 'small',
  signature: 'small',
  footnote: 'caption',
};

export function Paper({ letter }: { letter: Letter }) {
  return (
    <Card>
      {letter.blocks.map((block, index) => (
        <Text
          key={index}
          selectable
          accessibilityLanguage={letter.language}
          variant={VARIANTS[block.type]}
          color={block.type === 'footnote' ? 'muted' : 'text'}
        >
          {blockText(block)}
        </Text>
      ))}
    </Card>
  );
}
