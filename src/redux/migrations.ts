import type { MigrationManifest } from 'redux-persist'

import { addSafetyFields } from './addSafetyFields'
import { addAttendanceFields } from './attendance/addAttendanceFields'
import { migrateAccountPreferences } from './migrateAccountPreferences'
import { splitListPagesEndpoint } from './splitListPagesEndpoint'
import { updateStoredRegistrations } from './updateStoredRegistrations'

// Each manifest converts stored state from version 1, one version number at a time.

/** For the row that storage/importRootRow.ts reads. New versions belong in entryMigrations.ts. */
export const rootMigrations: MigrationManifest = {
  2: splitListPagesEndpoint,
  3: (state) =>
    updateStoredRegistrations(state, () => ({
      canDecline: false,
      offeredSpotCount: null,
      refundedCents: 0,
      waitlistOutcome: null,
      waitlistWarning: null,
    })),
  4: migrateAccountPreferences,
  5: (state) =>
    updateStoredRegistrations(state, () => ({
      canTransfer: false,
      group: null,
      orderId: null,
      plan: null,
    })),
  6: (state) =>
    updateStoredRegistrations(state, ({ cancelRefundCents, participants }) => ({
      cancelCreditCents: cancelRefundCents,
      cancelLostDiscountCents: 0,
      participants: participants.map((participant) => ({
        ...participant,
        withdrawalCreditCents: participant.withdrawalRefundCents,
        withdrawalLostDiscountCents: 0,
      })),
    })),
}

/** When an encrypted slice changes shape, add a function under the next version number. */
export const encryptedMigrations: MigrationManifest = {
  2: addSafetyFields,
  3: addAttendanceFields,
}

export const revocationMigrations: MigrationManifest = {}

export function getLatestVersion(migrations: MigrationManifest): number {
  return Math.max(1, ...Object.keys(migrations).map(Number))
}
