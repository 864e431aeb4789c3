"""The signatures that a member can read back."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.catalog.form_models import Form, FormVersion
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.registrations.details import RegistrationDetails
from fieldhouse.registrations.models import FormSignature
from fieldhouse.registrations.requirements import ANNUAL_SIGNATURE_VALIDITY


async def list_latest_signatures(
    session: AsyncSession, registration: RegistrationDetails, person_ids: Collection[UUID]
) -> list[FormSignature]:
    """Return each person's last signature of each form version that covered `registration`."""
    covers_by_annual_signature = and_(
        Form.is_annual,
        Form.id.in_(select(OfferingForm.form_id).filter_by(offering_id=registration.offering_id)),
        FormSignature.signed_at.between(
            registration.created_at - ANNUAL_SIGNATURE_VALIDITY, registration.offering.ends_at
        ),
    )
    signatures = await session.scalars(
        select(FormSignature)
        .join(FormSignature.form_version)
        .join(FormVersion.form)
        .options(
            contains_eager(FormSignature.form_version).contains_eager(FormVersion.form),
            joinedload(FormSignature.person),
        )
        .where(
            FormSignature.person_id.in_(person_ids),
            or_(FormSignature.registration_id == registration.id, covers_by_annual_signature),
        )
        .order_by(Form.title, FormVersion.version.desc(), FormSignature.sequence)
    )
    latest = {(item.person_id, item.form_version_id): item for item in signatures}
    return sorted(latest.values(), key=lambda item: item.person.color_index)
