import type { IncidentStatus, IncidentType } from '../../api/generated'
import type { IconName } from '../../components'
import type { Tone } from '../../theme'

export const TYPE_ICONS: Record<IncidentType, IconName> = {
  injury: 'bandage',
  illness: 'thermometer',
  behavior: 'account-alert-outline',
  hazard: 'alert-outline',
  property: 'hammer-wrench',
  other: 'note-text-outline',
}

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: 'error',
  in_review: 'warning',
  closed: 'neutral',
}

export const INCIDENT_TYPES = Object.keys(TYPE_ICONS) as IncidentType[]
export const INCIDENT_STATUSES = Object.keys(STATUS_TONES) as IncidentStatus[]
