import type { OpenTrial } from '../services/trial.service';
import { createRequiredContext } from '../utils/required-context';

/** Provided to every route under `trials/[trialId]`. */
export const [OpenTrialProvider, useOpenTrial] = createRequiredContext<OpenTrial>('OpenTrial');
