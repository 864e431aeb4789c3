"""The records that the requests of sample_requests.py refer to."""

from datetime import timedelta

from dev.factories import billing, catalog, checkout, health, rentals
from dev.factories.attendance import create_staffed_occurrence
from dev.factories.branches import create_branch_update
from dev.factories.closures import create_branch_closure
from dev.factories.forms import build_question, create_required_form
from dev.factories.households import create_child, create_household, create_person
from dev.factories.incidents import create_guardian_summary, create_incident
from dev.factories.notifications import create_notification
from dev.factories.pricing import build_extra, create_promo_code
from dev.factories.registrations import create_registration
from dev.factories.staff_tasks import create_task
from dev.factories.uploads import create_upload
from dev.factories.users import create_user
from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.incidents.models import IncidentPhoto
from fieldhouse.registrations.models import Order
from tests.support.registrations import create_waitlist_entry

PROGRAM_EXTRA = build_extra()


def get_record_ids(records):
    return {name: str(record.id) for name, record in records.items()}


async def create_branch_records(session, settings, branch, *, assignees):
    """Create, by name, the records that belong to no household."""
    reporter = assignees[0]
    program_photo = await create_upload(session, settings, reporter)
    program = await catalog.create_program(
        session, branch, photo_id=program_photo.id, extras=[PROGRAM_EXTRA]
    )
    await create_promo_code(session, branch)
    questions = [build_question("notes", QuestionType.TEXT)]
    space = await catalog.create_space(session, branch)
    await rentals.create_rental_terms(session, space)
    group = await catalog.create_program_group(session, branch)
    camp = await catalog.create_program(
        session, branch, starts_in=timedelta(days=30), group_id=group.id, is_childcare=True
    )
    series = await catalog.create_empty_series(session, branch)
    current_class = await catalog.create_class(session, branch, starts_in=timedelta(minutes=5))
    for user in assignees:
        await catalog.create_staff_assignment(session, current_class.occurrences[0], user)
    return {
        "branch": branch,
        "class_occurrence": current_class.occurrences[0],
        "walk_in": await create_person(session, await create_household(session, branch)),
        "update": await create_branch_update(session, branch),
        "closure": await create_branch_closure(session, branch, starts_in=timedelta(days=200)),
        "weekly_class": await catalog.create_class(
            session, branch, series_id=series.id, starts_in=timedelta(days=20)
        ),
        "class": await catalog.create_class(session, branch),
        "event": await catalog.create_event(session, branch, starts_in=timedelta(hours=1)),
        "camp": camp,
        "next_camp": await catalog.create_program(
            session, branch, starts_in=timedelta(days=37), group_id=group.id, price_cents=4500
        ),
        "group": group,
        "concert": await catalog.create_event(session, branch, starts_in=timedelta(days=5)),
        "camp_occurrence": camp.occurrences[0],
        "program": program,
        "program_photo": program_photo,
        "form": await create_required_form(session, program, questions=questions),
        "space": space,
        "extra": await rentals.create_extra(session, space),
        "occurrence": await create_staffed_occurrence(session, branch, assignees=assignees),
        **await _create_incident_records(session, settings, branch, assignees),
    }


async def _create_incident_records(session, settings, branch, assignees):
    reporter = assignees[0]
    household = await create_household(session, branch, name="Castillo")
    await create_person(session, household, first_name="Elena")
    camper = await create_child(session, household, first_name="Ben")
    camper_file = await create_upload(session, settings, reporter)
    await health.create_immunization(session, camper, upload=camper_file)
    camp_day = await create_staffed_occurrence(
        session, branch, assignees=assignees, persons=[camper]
    )
    photo = await create_upload(session, settings, reporter)
    incident = await create_incident(
        session, reporter, occurrence_id=camp_day.id, photos=[IncidentPhoto(upload=photo, index=0)]
    )
    await create_guardian_summary(session, incident, camper)
    return {
        "camp_day": camp_day,
        "camper": camper,
        "camper_file": camper_file,
        "incident": incident,
        "incident_photo": photo,
    }


async def create_household_records(session, settings, gateway, head, branch_records):
    """Create, by name, the records that are private to the household of `head`."""
    household = head.person.household
    child = await create_child(session, household)
    adult = await create_person(session, household, first_name="Marcus")
    card = await billing.create_card(session, head)
    invoice = await billing.create_open_invoice(session, head, amount_cents=4500)
    full_class = await catalog.create_class(session, branch_records["camp"].branch, capacity=0)
    immunization_file = await create_upload(session, settings, head)
    hold = await checkout.create_hold(session, branch_records["program"], head, [child])
    rsvp = await create_registration(session, branch_records["concert"], [child])
    return {
        "child": child,
        "sibling": await create_child(session, household, age=6, first_name="Theo"),
        "adult": adult,
        "adult_user": await create_user(
            session, adult, can_book_for_dependents=True, password_hash=None
        ),
        "contact": await health.create_contact(session, child, is_pickup=True),
        "restriction": await health.create_pickup_restriction(session, child),
        "immunization": await health.create_immunization(session, child, upload=immunization_file),
        "immunization_file": immunization_file,
        "new_upload": await create_upload(session, settings, head),
        "notification": await create_notification(session, head),
        "weekly_booking": await create_weekly_booking(
            session, branch_records["weekly_class"], child
        ),
        "card": card,
        "invoice": invoice,
        "consent": await billing.create_purchase_consent(session, card, invoice),
        "payment": await billing.create_card_payment(
            session, gateway, invoice, card, amount_cents=500
        ),
        "hold": hold,
        "order": await session.get_one(Order, hold.order_id),
        "rsvp": rsvp,
        "ticket": await checkout.create_ticket(session, rsvp, child),
        "purchase": await checkout.create_paid_registration(
            session, gateway, branch_records["camp"], card, [head.person, child]
        ),
        "waitlist_entry": await create_waitlist_entry(session, full_class, [adult]),
        "guardian_summary": await create_guardian_summary(
            session, branch_records["incident"], child
        ),
        "task": (task := await create_task(session, head, item_texts=["Front desk"])),
        "task_item": task.items[0],
    }
