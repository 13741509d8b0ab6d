import { useState, type ReactElement } from 'react';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { PromptCard } from './PromptCard';

export function LocationNotice(): ReactElement | null {
  const problem = useLocationProblem();
  const [dismissedTitle, setDismissedTitle] = useState<string>();
  if (!problem || problem.title === dismissedTitle) return null;
  return <PromptCard {...problem} onDismiss={() => setDismissedTitle(problem.title)} />;
}
