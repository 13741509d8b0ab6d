import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { progressStrings } from '../../constants/strings/progress';
import { scoringStrings } from '../../constants/strings/scoring';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringService } from '../../hooks/useScoring';
import { useAppServices } from '../../hooks/useServices';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { openProgress } from '../../utils/progress-route';
import { MissingReasonSheet } from '../capture/MissingReasonSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { PassReviewSheet } from './PassReviewSheet';
import { VisitSheet } from './VisitSheet';

export type PanelSheetName = 'visit' | 'missing' | 'review';

export interface ShowSheetProps {
  /** Null closes the open sheet. */
  onShowSheet(name: PanelSheetName | null): void;
}

interface PanelSheetProps extends ShowSheetProps {
  name: PanelSheetName;
  run: ActiveRun;
}

export function PanelSheet({ name, run, onShowSheet }: PanelSheetProps): ReactElement | null {
  const { pressInput, setItemKeys, unfreezeTarget } = useScoringService();
  const { reportError } = useAppServices();
  const trialId = useOpenTrial().trial.id;
  const reviewedPlotId = useRunnerState(
    ({ session }) => session.lastPlotId ?? session.step?.plotId,
  );
  const closeSheet = (): void => onShowSheet(null);

  switch (name) {
    case 'missing':
      return (
        <MissingReasonSheet
          onClose={() => {
            unfreezeTarget();
            closeSheet();
          }}
          onSelect={(missingReason) => {
            pressInput({ type: 'missing', missingReason });
            closeSheet();
          }}
        />
      );
    case 'review':
      return reviewedPlotId ? (
        <PassReviewSheet run={run} plotId={reviewedPlotId} onClose={closeSheet} />
      ) : null;
    case 'visit':
      return (
        <VisitSheet
          initialItemKeys={run.plan.itemKeys}
          onClose={(itemKeys) => setItemKeys(itemKeys).catch(reportError).finally(closeSheet)}
        >
          <RowGroup>
            <ListRow
              icon={ListChecks}
              title={progressStrings.title}
              onPress={() => {
                closeSheet();
                openProgress(trialId);
              }}
            />
            {!run.plan.isFollowingPosition && (
              <ListRow
                icon={ArrowLeftRight}
                title={scoringStrings.end.deny}
                onPress={() => onShowSheet('review')}
              />
            )}
          </RowGroup>
        </VisitSheet>
      );
  }
}
