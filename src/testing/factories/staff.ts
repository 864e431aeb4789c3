import type {
  IncidentNoteResponse,
  IncidentResponse,
  ScannerEventResponse,
  ScannerTicket,
  ScanResponse,
  TaskResponse,
  UserResponse,
} from '../../api/generated'
import { createBranch, createMe } from './users'

const TIMEZONE = 'America/Chicago'

export function createStaffMember(): UserResponse {
  return createMe({
    roles: ['member', 'staff'],
    features: ['attendance', 'incidents', 'incident_follow_up', 'tasks', 'ticket_scanning'],
    staffBranch: createBranch(),
  })
}

export function createIncident(overrides: Partial<IncidentResponse> = {}): IncidentResponse {
  return {
    id: 'incident-1',
    version: 1,
    branchId: 'branch-riverside',
    timezone: TIMEZONE,
    reporterId: 'user-sam',
    reporterName: 'Sam Lindqvist',
    type: 'injury',
    occurredAt: '2027-01-05T22:20:00Z',
    reportedAt: '2027-01-05T23:00:00Z',
    location: 'Teaching Pool',
    sessionId: null,
    sessionTitle: null,
    peopleInvolved: 'Ben Castillo',
    description: 'Ben scraped his knee.',
    photoUrls: [],
    status: 'open',
    canFollowUp: true,
    persons: [],
    guardianSummaries: [],
    notes: [],
    ...overrides,
  }
}

export function createIncidentNote(): IncidentNoteResponse {
  return {
    id: 1,
    authorId: 'user-rosa',
    authorName: 'Rosa Ortega',
    text: 'Called his father.',
    newStatus: null,
    at: '2027-01-06T15:00:00Z',
  }
}

export function createTask(overrides: Partial<TaskResponse> = {}): TaskResponse {
  return {
    id: 'task-1',
    version: 1,
    assigneeId: 'user-dana',
    title: 'Restock the first aid kits',
    description: '',
    dueAt: '2027-01-05T23:00:00Z',
    timezone: TIMEZONE,
    status: 'open',
    isOverdue: false,
    completedAt: null,
    items: [
      { id: 'item-1', version: 1, text: 'Front desk', done: true },
      { id: 'item-2', version: 1, text: 'Pool office', done: false },
    ],
    ...overrides,
  }
}

export function createScannerEvent(
  overrides: Partial<ScannerEventResponse> = {},
): ScannerEventResponse {
  return {
    id: 'event-1',
    title: 'Family Swim Night',
    category: 'aquatics',
    room: 'Lap Pool',
    startsAt: '2027-01-06T00:00:00Z',
    endsAt: '2027-01-06T02:00:00Z',
    timezone: TIMEZONE,
    ticketCount: 21,
    admittedCount: 4,
    ...overrides,
  }
}

export function createScannerTicket(overrides: Partial<ScannerTicket> = {}): ScannerTicket {
  return {
    id: 'ticket-1',
    code: 'code-1',
    holderName: 'Ava Whitfield',
    scannedAt: null,
    ...overrides,
  }
}

export function createScanResponse(overrides: Partial<ScanResponse> = {}): ScanResponse {
  return {
    outcome: 'admitted',
    ticket: {
      holderName: 'Ava Whitfield',
      eventTitle: 'Family Movie Night',
      eventStartsAt: '2027-01-09T00:30:00Z',
      branchName: 'Riverside',
      timezone: TIMEZONE,
    },
    previousScan: null,
    checkIn: null,
    ...overrides,
  }
}
