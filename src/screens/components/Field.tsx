import type { ReactNode } from 'react';
import { useWords } from '../../store/hooks';
import type { Problem } from '../../utils/forms/problems';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Labels } from './Labels';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; problem?: Problem };

/** A label and hint above a control, and its problem beneath. */
export function Field({ label, hint, problem, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="s">
      <Labels label={label} detail={hint} variant="strong" />
      {children}
      {problem && <ProblemText problem={problem} />}
    </Stack>
  );
}

function ProblemText({ problem }: { problem: Problem }) {
  const text = useWords().t(`problems.${problem}`);
  useAnnouncement(text);
  return (
    <Inline top gap="xs">
      <Icon name="alert-circle" color="danger" size={18} />
      <Text role="alert" variant="captionStrong" color="danger">
        {text}
      </Text>
    </Inline>
  );
}
