"""Requests for the signatures that confirmed participants lack."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.form_models import Form, FormVersion, Question
from fieldhouse.catalog.forms import find_current_form_version, publish_form_version
from fieldhouse.catalog.models import Offering, OfferingForm
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.notifications.notices import PERSON_NAMES
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import FormSignature, Participant, Registration
from fieldhouse.registrations.notifications import build_registration_notice
from fieldhouse.registrations.requirements import ANNUAL_SIGNATURE_VALIDITY
from fieldhouse.registrations.states import RegistrationState


async def revise_form(
    session: AsyncSession, *, form_id: UUID, body: str, questions: Sequence[Question]
) -> None:
    """Publish a new version if the text changed, and ask everyone registered to sign it."""
    previous_version = await find_current_form_version(session, form_id)
    version = await publish_form_version(session, form_id=form_id, body=body, questions=questions)
    if version is not previous_version:
        await request_missing_signatures(session, Form.id == form_id)


async def request_missing_signatures(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    """Notify for programs that have not ended. `conditions` select forms or registrations."""
    now = get_current_time()
    is_signed = exists().where(
        FormSignature.person_id == Participant.person_id,
        FormSignature.form_version_id == FormVersion.id,
        or_(
            FormSignature.registration_id == Registration.id,
            and_(Form.is_annual, FormSignature.signed_at > now - ANNUAL_SIGNATURE_VALIDITY),
        ),
    )
    rows = await session.execute(
        select(Registration, Participant.person_id, Offering.title, Form.title)
        .join(Registration.participants)
        .join(Registration.offering)
        .join(OfferingForm, OfferingForm.offering_id == Offering.id)
        .join(Form, Form.id == OfferingForm.form_id)
        .join(
            FormVersion, and_(FormVersion.form_id == Form.id, FormVersion.version == Form.version)
        )
        .where(
            Registration.state == RegistrationState.CONFIRMED,
            Offering.ends_at > now,
            ~is_signed,
            *conditions,
        )
        .order_by(Form.title)
    )
    notices = [
        build_registration_notice(
            registration,
            NotificationType.SIGNATURE_REQUIRED,
            title=_("Forms to sign: {title}", title=offering_title),
            body=_("{form} needs a signature for {names}.", form=form_title, names=PERSON_NAMES),
            postscript=_("Your spot is confirmed. Please sign before you come."),
            person_ids=[person_id],
        )
        for registration, person_id, offering_title, form_title in rows
    ]
    await send_notices(session, notices)
