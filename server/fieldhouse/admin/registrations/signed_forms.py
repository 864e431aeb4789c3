from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AdminAccount
from fieldhouse.catalog.form_models import FormVersion
from fieldhouse.catalog.models import Offering
from fieldhouse.households.models import Person
from fieldhouse.households.search import PERSON_SEARCH_COLUMNS
from fieldhouse.registrations.models import FormSignature, Registration
from fieldhouse.registrations.requirements import load_required_forms


@dataclass(frozen=True)
class FormStatus:
    person: Person
    form_version: FormVersion
    # None for a required form that is unsigned.
    signature: FormSignature | None


async def list_form_statuses(session: AsyncSession, registration: Registration) -> list[FormStatus]:
    """Return each participant's required forms, then the registration's superseded signatures."""
    required = await load_required_forms(session, registration)
    persons = [participant.person for participant in registration.sorted_participants]
    statuses = [
        FormStatus(person, version, required.signatures.get((person.id, version.id)))
        for person in persons
        for version in required.versions
    ]
    listed_ids = [status.signature.id for status in statuses if status.signature]
    superseded = await session.scalars(
        select(FormSignature)
        .where(
            FormSignature.registration_id == registration.id, FormSignature.id.not_in(listed_ids)
        )
        .options(
            joinedload(FormSignature.person),
            joinedload(FormSignature.form_version).joinedload(FormVersion.form),
        )
        .order_by(FormSignature.sequence.desc())
    )
    return statuses + [FormStatus(item.person, item.form_version, item) for item in superseded]


class SignedFormView(RecordView[FormSignature]):
    model = FormSignature
    slug = "signed-forms"
    title = "Signed forms"
    group = Group.REGISTRATIONS
    permission = Permission.USE_FRONT_DESK
    list_template = "registrations/signed_form_list.html"
    details_template = "registrations/signed_form_details.html"
    load_options = (
        contains_eager(FormSignature.person),
        contains_eager(FormSignature.registration)
        .contains_eager(Registration.offering)
        .joinedload(Offering.branch),
        joinedload(FormSignature.form_version).joinedload(FormVersion.form),
        joinedload(FormSignature.signed_by_user),
    )
    ordering = (FormSignature.sequence.desc(),)
    search_columns = PERSON_SEARCH_COLUMNS

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def select_records(self, context: AdminContext) -> Select[Any]:
        statement = super().select_records(context).join(FormSignature.person)
        return statement.join(FormSignature.registration).join(Registration.offering)

    async def load_details(self, context: AdminContext, record: FormSignature) -> dict[str, Any]:
        return {
            "clerk": record.clerk_id and await context.session.get(AdminAccount, record.clerk_id)
        }
