"""What a deletion request does with each column that refers to a person, user or household.

tests/privacy/test_references.py fails until a new column of that kind is listed here.
"""

from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.announcements.models import Announcement
from fieldhouse.attendance.models import (
    AbsenceReport,
    AttendanceEvent,
    AttendanceRecord,
    RosterSubmission,
    SafetySheetDownload,
)
from fieldhouse.auth.models import (
    AuthorizationCode,
    CalendarSubscription,
    EmailChange,
    PasswordLink,
    RefreshTokenFamily,
    User,
)
from fieldhouse.autopay.models import AutopayConsent
from fieldhouse.billing.models import Card, Invoice, InvoiceLine, Payment
from fieldhouse.catalog.models import ClassSeries, StaffAssignment
from fieldhouse.favorites.models import Favorite
from fieldhouse.health.models import Contact, ContactLink, Dose, HealthRecord, Immunization
from fieldhouse.households.models import Household, Person, PersonPhoto, PickupRestriction
from fieldhouse.idempotency.models import IdempotencyKey
from fieldhouse.incidents.models import GuardianSummary, Incident, IncidentNote, IncidentPerson
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.memberships.models import DuesPeriod, MembershipTerm, Subscription
from fieldhouse.notifications.models import Device, Notification, NotificationPreference
from fieldhouse.pricing.models import AidGrant
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.registrations.models import (
    FormSignature,
    HealthConfirmation,
    Order,
    Participant,
    PastEnrollment,
    Registration,
)
from fieldhouse.staff_tasks.models import Task
from fieldhouse.tickets.models import Ticket
from fieldhouse.uploads.models import Upload
from fieldhouse.visits.models import Visit
from fieldhouse.weekly_bookings.models import WeeklyBooking, WeeklyBookingDecision

References = tuple[InstrumentedAttribute[Any], ...]

# Listing a column here is enough: the rows that refer to someone erased are deleted, in this order.
DELETED_REFERENCES: References = (
    AidGrant.household_id,
    AbsenceReport.person_id,
    AttendanceEvent.person_id,
    AttendanceRecord.person_id,
    AuthorizationCode.user_id,
    AutopayConsent.user_id,
    CalendarSubscription.user_id,
    Contact.adult_person_id,
    Contact.household_id,
    ContactLink.person_id,
    Device.user_id,
    Dose.person_id,
    EmailChange.user_id,
    Favorite.user_id,
    FormSignature.person_id,
    GuardianSummary.person_id,
    HealthConfirmation.person_id,
    HealthRecord.person_id,
    IdempotencyKey.user_id,
    Immunization.person_id,
    IncidentPerson.person_id,
    Notification.user_id,
    NotificationPreference.user_id,
    PasswordLink.user_id,
    PersonPhoto.person_id,
    PickupRestriction.person_id,
    RefreshTokenFamily.user_id,
    StaffAssignment.user_id,
    Subscription.household_id,
    WeeklyBooking.person_id,
    WeeklyBookingDecision.person_id,
)

# erasure.py or redaction.py has a statement that removes the personal data of these rows.
ANONYMIZED_REFERENCES: References = (
    Announcement.author_id,
    Card.user_id,
    ClassSeries.staff_user_ids,
    FormSignature.signed_by_user_id,
    Household.primary_person_id,
    IncidentNote.author_id,
    Invoice.household_id,
    InvoiceLine.person_id,
    Notification.named_person_ids,
    OutboxMessage.named_person_ids,
    Payment.household_id,
    Payment.user_id,
    Person.household_id,
    PickupRestriction.adult_person_id,
    User.person_id,
    Visit.person_id,
)

# These rows hold no personal data except the id, which refers to an anonymized record.
RETAINED_REFERENCES: References = (
    Announcement.unreached_person_ids,
    AttendanceEvent.user_id,
    AttendanceRecord.released_by_user_id,
    AttendanceRecord.taken_by_user_id,
    AutopayConsent.household_id,
    DeletionRequest.named_person_ids,
    DeletionRequest.user_id,
    Dose.given_by_user_id,
    DuesPeriod.household_id,
    GuardianSummary.acknowledged_by_user_id,
    Incident.reporter_id,
    Invoice.user_id,
    MembershipTerm.household_id,
    Order.household_id,
    Participant.person_id,
    PastEnrollment.person_id,
    Registration.created_by_user_id,
    Registration.household_id,
    RosterSubmission.user_id,
    SafetySheetDownload.user_id,
    Task.assignee_id,
    Ticket.person_id,
    Ticket.scanned_by_user_id,
    Upload.uploader_id,
)
