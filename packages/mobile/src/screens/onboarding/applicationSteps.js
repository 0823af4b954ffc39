import { ActivityStep } from './ActivityStep';
import { DocumentStep } from './DocumentStep';
import { IdentityStep } from './IdentityStep';
import { ReviewStep } from './ReviewStep';

/** The steps of a first application and of a resubmission. */
export const APPLICATION_STEPS = [IdentityStep, ActivityStep, DocumentStep, ReviewStep];
