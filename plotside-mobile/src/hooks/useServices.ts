import type { AppServices } from '../services/app-services';
import type { Recorder } from '../services/device/recorder.service';
import type { OrganisationServices } from '../services/organisation-services';
import type { PositionServices } from '../services/position';
import { createRequiredContext } from '../utils/required-context';

export const [AppServicesProvider, useAppServices] =
  createRequiredContext<AppServices>('AppServices');

export const [PositionServicesProvider, usePositionServices] =
  createRequiredContext<PositionServices>('PositionServices');

/** Provided in the `(removed)`, `(locked)` and `(unlocked)` route groups. */
export const [OrganisationProvider, useOrganisation] =
  createRequiredContext<OrganisationServices>('Organisation');

/** Provided in the `(unlocked)` route group. */
export const [RecorderProvider, useRecorder] = createRequiredContext<Recorder>('Recorder');
