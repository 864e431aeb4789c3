from collections.abc import Mapping, Sequence
from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.forms import list_form_versions_by_offering
from fieldhouse.catalog.groups import get_program_label
from fieldhouse.catalog.models import Offering
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.overlaps import list_overlapping_pairs
from fieldhouse.registrations.participation import (
    find_violations_by_offering,
    list_household_registrations,
)
from fieldhouse.registrations.responses import build_eligibility
from fieldhouse.registrations.resumption import list_continuable_ids
from fieldhouse.registrations.schemas.registrations import PersonEligibility
from fieldhouse.search.groups import list_group_programs_with_states
from fieldhouse.search.responses import load_group
from fieldhouse.search.schemas.offerings import GroupProgram, PersonRestriction, ProgramGroupDetail

router = APIRouter(tags=["catalog", "family"])

# The violations that another booking causes, which leave the person in the grid.
_BOOKING_CODES = {"already_registered", "already_waitlisted", "schedule_conflict"}


@router.get("/program-groups/{id}")
async def get_program_group(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ProgramGroupDetail:
    """Return the group's programs that have not started, and who can take part in each."""
    rows = await list_group_programs_with_states(session, principal, id)
    offerings: dict[UUID, Offering] = {row.Offering.id: row.Offering for row in rows}
    summary, programs = await load_group(session, principal, rows)
    persons = await list_persons(session, principal.managed_person_ids)
    registrations = await list_household_registrations(
        session, offering_ids=offerings.keys(), household_id=principal.household_id
    )
    violations = await find_violations_by_offering(
        session,
        offerings.values(),
        persons,
        existing_registrations=registrations,
        replaced_registration_ids=list_continuable_ids(principal, registrations),
    )
    overlapping_pairs = await list_overlapping_pairs(session, offerings.keys())
    form_versions = await list_form_versions_by_offering(session, offerings.keys())
    membership_type_id = persons[0].household.membership_type_id
    return ProgramGroupDetail(
        **dict(summary),
        people=[
            _build_group_eligibility(
                rows[0].Offering, person, [item.get(person.id) for item in violations.values()]
            )
            for person in persons
        ],
        form_titles=sorted({item.form.title for items in form_versions.values() for item in items}),
        programs=[
            GroupProgram(
                **dict(program),
                label=get_program_label(program.name, summary.title),
                spot_price_cents=offerings[program.id].get_price_cents(membership_type_id),
                restrictions=_build_restrictions(violations[program.id]),
                overlapping_ids=[
                    second for first, second in overlapping_pairs if first == program.id
                ],
            )
            for program in programs
        ],
    )


def _build_group_eligibility(
    first_offering: Offering, person: Person, violations: Sequence[RuleViolation | None]
) -> PersonEligibility:
    """`violations` has one entry for each program. A person who can take any one is eligible."""
    is_excluded = all(item and item.code not in _BOOKING_CODES for item in violations)
    return build_eligibility(first_offering, person, violations[0] if is_excluded else None)


def _build_restrictions(violations: Mapping[UUID, RuleViolation]) -> list[PersonRestriction]:
    return [
        PersonRestriction(person_id=person_id, reason_code=item.code, reason=str(item.message))
        for person_id, item in violations.items()
    ]
