"""The alerts that staff see at check-in. An alert never denies admission."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.catalog.models import Offering, OfferingForm
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.requirements import load_required_forms
from fieldhouse.registrations.states import RegistrationState


@dataclass(frozen=True)
class Alerts:
    # Covers the whole household, not only this person.
    overdue_cents: int
    overdue_since: date | None
    unsigned_form_titles: list[str]


async def load_alerts(session: AsyncSession, *, person: Person, timezone: str) -> Alerts:
    result = await session.execute(
        select(
            func.sum(Invoice.total_cents - Invoice.paid_cents), func.min(Invoice.due_date)
        ).where(
            Invoice.household_id == person.household_id,
            Invoice.status == InvoiceStatus.OPEN,
            Invoice.due_date < get_current_date(timezone),
        )
    )
    overdue_cents, overdue_since = result.one()
    form_titles = await _list_unsigned_form_titles(session, person)
    return Alerts(overdue_cents or 0, overdue_since, form_titles)


async def _list_unsigned_form_titles(session: AsyncSession, person: Person) -> list[str]:
    registration_ids = select(Participant.registration_id).where(
        Participant.person_id == person.id, Participant.is_active
    )
    registrations = await session.scalars(
        select(Registration)
        .join(Registration.offering)
        .options(WITH_PARTICIPANTS)
        .where(
            Registration.id.in_(registration_ids),
            Registration.state == RegistrationState.CONFIRMED,
            Offering.ends_at > get_current_time(),
            exists().where(OfferingForm.offering_id == Offering.id),
        )
    )
    titles: set[str] = set()
    for registration in registrations.unique():
        forms = await load_required_forms(session, registration)
        titles.update(
            version.form.title
            for version in forms.versions
            if (person.id, version.id) not in forms.signatures
        )
    return sorted(titles)
