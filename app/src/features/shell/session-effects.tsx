import type { ReactNode } from 'react';
import { AlertEffects } from '../business/alerts/alert-effects';
import { HealthEffects } from '../health/health-effects';
import { MedalCelebration } from '../medals/medal-celebration';
import { FirstPlanEffects } from '../meal-plans/first-plan';
import { NotificationEffects } from '../notifications/notification-effects';
import { RemovalNotice } from '../invites/removal-notice';
import { PhotoEffects } from '../photos/photo-effects';
import { useOptionalProfile } from '../profile/profile-context';
import { ProfileEffects } from '../profile/profile-effects';
import { ReminderEffects } from '../reminders/reminder-effects';
import { PurchaseEffects } from '../subscriptions/purchase-effects';
import { BackgroundEffects } from './background-effects';

/** Mounts each feature's background work while an onboarded user is signed in. */
export function SessionEffects(): ReactNode {
  if (!useOptionalProfile()) return null;
  return (
    <>
      <BackgroundEffects />
      <MedalCelebration />
      <FirstPlanEffects />
      <NotificationEffects />
      <ReminderEffects />
      <PhotoEffects />
      <ProfileEffects />
      <RemovalNotice />
      <HealthEffects />
      <PurchaseEffects />
      <AlertEffects />
    </>
  );
}
