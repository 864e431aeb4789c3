"""The kinds of notification and how each is delivered."""

from enum import StrEnum


class NotificationCategory(StrEnum):
    """A group of types that shares one pair of toggles in Settings."""

    BOOKINGS = "bookings"
    REGISTRATIONS = "registrations"
    ACCOUNT = "account"


class NotificationType(StrEnum):
    BOOKING_CONFIRMED = "booking_confirmed"
    WAITLIST_PROMOTED = "waitlist_promoted"
    SCHEDULE_CHANGED = "schedule_changed"
    WAITLIST_JOINED = "waitlist_joined"
    RENTAL_REQUESTED = "rental_requested"
    RENTAL_APPROVED = "rental_approved"
    RENTAL_DECLINED = "rental_declined"
    REGISTRATION_CONFIRMED = "registration_confirmed"
    REGISTRATION_CANCELLED = "registration_cancelled"
    CANCELLED_BY_BRANCH = "cancelled_by_branch"
    BRANCH_CLOSED = "branch_closed"
    REGISTRATION_OPENED = "registration_opened"
    REGISTRATION_TRANSFERRED = "registration_transferred"
    HOLD_EXPIRED = "hold_expired"
    WAITLIST_OFFERED = "waitlist_offered"
    WAITLIST_OFFER_EXPIRED = "waitlist_offer_expired"
    WAITLIST_OVERLAP = "waitlist_overlap"
    WAITLIST_SKIPPED = "waitlist_skipped"
    CHILD_PICKED_UP = "child_picked_up"
    CHILD_ABSENT = "child_absent"
    PICKUP_FLAGGED = "pickup_flagged"
    ATTENDANCE_CORRECTED = "attendance_corrected"
    MARK_REPLACED = "mark_replaced"
    ANNOUNCEMENT = "announcement"
    INVOICE_ISSUED = "invoice_issued"
    PAYMENT_SUCCEEDED = "payment_succeeded"
    PAYMENT_FAILED = "payment_failed"
    PAYMENT_REFUNDED = "payment_refunded"
    PAYMENT_REMINDER = "payment_reminder"
    AUTOPAY_SCHEDULED = "autopay_scheduled"
    CARD_EXPIRING = "card_expiring"
    TASK_ASSIGNED = "task_assigned"
    DOSE_LOGGED = "dose_logged"
    INCIDENT_REPORTED = "incident_reported"
    INCIDENT_SUMMARY_SENT = "incident_summary_sent"
    SIGNATURE_REQUIRED = "signature_required"
    INVOICE_ADJUSTED = "invoice_adjusted"
    MEMBERSHIP_CHANGED = "membership_changed"
    DUES_INVOICED = "dues_invoiced"
    DUES_ANNOUNCED = "dues_announced"
    ACCOUNT_CHANGED = "account_changed"
    CALENDAR_LINK_ENDED = "calendar_link_ended"
    ASSIGNMENT_CHANGED = "assignment_changed"
    WEEKLY_BOOKING_ENDING = "weekly_booking_ending"
    WEEKLY_BOOKING_MISSED = "weekly_booking_missed"
    WEEKLY_BOOKING_PAUSED = "weekly_booking_paused"


CATEGORY_BY_TYPE = {
    NotificationType.BOOKING_CONFIRMED: NotificationCategory.BOOKINGS,
    NotificationType.WAITLIST_PROMOTED: NotificationCategory.BOOKINGS,
    NotificationType.SCHEDULE_CHANGED: NotificationCategory.BOOKINGS,
    NotificationType.WAITLIST_JOINED: NotificationCategory.BOOKINGS,
    NotificationType.RENTAL_REQUESTED: NotificationCategory.BOOKINGS,
    NotificationType.RENTAL_APPROVED: NotificationCategory.BOOKINGS,
    NotificationType.RENTAL_DECLINED: NotificationCategory.BOOKINGS,
    NotificationType.REGISTRATION_CONFIRMED: NotificationCategory.REGISTRATIONS,
    NotificationType.REGISTRATION_CANCELLED: NotificationCategory.REGISTRATIONS,
    NotificationType.CANCELLED_BY_BRANCH: NotificationCategory.REGISTRATIONS,
    NotificationType.BRANCH_CLOSED: NotificationCategory.BOOKINGS,
    NotificationType.REGISTRATION_OPENED: NotificationCategory.REGISTRATIONS,
    NotificationType.REGISTRATION_TRANSFERRED: NotificationCategory.REGISTRATIONS,
    NotificationType.HOLD_EXPIRED: NotificationCategory.REGISTRATIONS,
    NotificationType.WAITLIST_OFFERED: NotificationCategory.REGISTRATIONS,
    NotificationType.WAITLIST_OFFER_EXPIRED: NotificationCategory.REGISTRATIONS,
    NotificationType.WAITLIST_OVERLAP: NotificationCategory.REGISTRATIONS,
    NotificationType.WAITLIST_SKIPPED: NotificationCategory.REGISTRATIONS,
    NotificationType.CHILD_PICKED_UP: NotificationCategory.REGISTRATIONS,
    NotificationType.CHILD_ABSENT: NotificationCategory.REGISTRATIONS,
    NotificationType.PICKUP_FLAGGED: NotificationCategory.REGISTRATIONS,
    NotificationType.ATTENDANCE_CORRECTED: NotificationCategory.REGISTRATIONS,
    NotificationType.MARK_REPLACED: NotificationCategory.REGISTRATIONS,
    NotificationType.ANNOUNCEMENT: NotificationCategory.REGISTRATIONS,
    NotificationType.INVOICE_ISSUED: NotificationCategory.ACCOUNT,
    NotificationType.PAYMENT_SUCCEEDED: NotificationCategory.ACCOUNT,
    NotificationType.PAYMENT_FAILED: NotificationCategory.ACCOUNT,
    NotificationType.PAYMENT_REFUNDED: NotificationCategory.ACCOUNT,
    NotificationType.PAYMENT_REMINDER: NotificationCategory.ACCOUNT,
    NotificationType.AUTOPAY_SCHEDULED: NotificationCategory.ACCOUNT,
    NotificationType.CARD_EXPIRING: NotificationCategory.ACCOUNT,
    NotificationType.TASK_ASSIGNED: NotificationCategory.ACCOUNT,
    NotificationType.DOSE_LOGGED: NotificationCategory.REGISTRATIONS,
    NotificationType.INCIDENT_REPORTED: NotificationCategory.ACCOUNT,
    NotificationType.INCIDENT_SUMMARY_SENT: NotificationCategory.REGISTRATIONS,
    NotificationType.SIGNATURE_REQUIRED: NotificationCategory.REGISTRATIONS,
    NotificationType.INVOICE_ADJUSTED: NotificationCategory.ACCOUNT,
    NotificationType.MEMBERSHIP_CHANGED: NotificationCategory.ACCOUNT,
    NotificationType.DUES_INVOICED: NotificationCategory.ACCOUNT,
    NotificationType.DUES_ANNOUNCED: NotificationCategory.ACCOUNT,
    NotificationType.ACCOUNT_CHANGED: NotificationCategory.ACCOUNT,
    NotificationType.CALENDAR_LINK_ENDED: NotificationCategory.ACCOUNT,
    NotificationType.ASSIGNMENT_CHANGED: NotificationCategory.BOOKINGS,
    NotificationType.WEEKLY_BOOKING_ENDING: NotificationCategory.BOOKINGS,
    NotificationType.WEEKLY_BOOKING_MISSED: NotificationCategory.BOOKINGS,
    NotificationType.WEEKLY_BOOKING_PAUSED: NotificationCategory.BOOKINGS,
}

# Alerted and mailed regardless of the recipient's toggles.
SAFETY_TYPES = frozenset(
    {
        NotificationType.CHILD_ABSENT,
        NotificationType.PICKUP_FLAGGED,
        NotificationType.ATTENDANCE_CORRECTED,
        NotificationType.INCIDENT_REPORTED,
        NotificationType.INCIDENT_SUMMARY_SENT,
    }
)

# Their mail is sent before all other mail. An offer expires.
URGENT_TYPES = SAFETY_TYPES | {NotificationType.WAITLIST_OFFERED}

# Sent to every household at once, so their mail yields to all other mail.
BULK_TYPES = frozenset(
    {
        NotificationType.DUES_INVOICED,
        NotificationType.DUES_ANNOUNCED,
        NotificationType.AUTOPAY_SCHEDULED,
        NotificationType.PAYMENT_REMINDER,
        NotificationType.CARD_EXPIRING,
    }
)

# Mailed even to the user whose own action caused them.
PAYMENT_TYPES = frozenset(
    {
        NotificationType.PAYMENT_SUCCEEDED,
        NotificationType.PAYMENT_FAILED,
        NotificationType.PAYMENT_REFUNDED,
    }
)

# A closed app receives no push, so these types are mailed too. A recipient who cannot sign in is
# mailed every type.
MAILED_TYPES = PAYMENT_TYPES | {
    NotificationType.PAYMENT_REMINDER,
    NotificationType.AUTOPAY_SCHEDULED,
    NotificationType.CARD_EXPIRING,
    NotificationType.ANNOUNCEMENT,
    NotificationType.WAITLIST_PROMOTED,
    NotificationType.WAITLIST_OFFERED,
    NotificationType.WAITLIST_SKIPPED,
    NotificationType.SCHEDULE_CHANGED,
    NotificationType.REGISTRATION_OPENED,
    NotificationType.REGISTRATION_TRANSFERRED,
    NotificationType.REGISTRATION_CANCELLED,
    NotificationType.CANCELLED_BY_BRANCH,
    NotificationType.RENTAL_APPROVED,
    NotificationType.RENTAL_DECLINED,
    NotificationType.SIGNATURE_REQUIRED,
    NotificationType.MEMBERSHIP_CHANGED,
    NotificationType.DUES_INVOICED,
    NotificationType.DUES_ANNOUNCED,
    NotificationType.CALENDAR_LINK_ENDED,
    NotificationType.ASSIGNMENT_CHANGED,
    NotificationType.WEEKLY_BOOKING_ENDING,
    NotificationType.WEEKLY_BOOKING_MISSED,
    NotificationType.WEEKLY_BOOKING_PAUSED,
}
