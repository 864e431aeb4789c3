from enum import StrEnum


class Feature(StrEnum):
    """A part of the app that depends on the membership type, the branch or the user's role."""

    CLASSES = "classes"
    PROGRAMS = "programs"
    EVENTS = "events"
    RENTALS = "rentals"
    CARD_PAYMENTS = "card_payments"
    ATTENDANCE = "attendance"
    INCIDENTS = "incidents"
    INCIDENT_FOLLOW_UP = "incident_follow_up"
    TASKS = "tasks"
    TICKET_SCANNING = "ticket_scanning"


# The features that a branch and a membership type can each switch off.
BOOKING_FEATURES = (Feature.CLASSES, Feature.PROGRAMS, Feature.EVENTS, Feature.RENTALS)
