"""The database's records that a member file refers to, loaded in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, literal, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.branches.models import Branch
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Household, MembershipType, Person
from fieldhouse.households.numbers import normalize_number
from fieldhouse.member_import.columns import normalize_label
from fieldhouse.member_import.numbers import GENERATED_PREFIX
from fieldhouse.member_import.person_index import PersonIndex, build_person_key
from fieldhouse.member_import.problems import InvalidCellError, quote_value
from fieldhouse.member_import.rows import MemberRow

RecordT = TypeVar("RecordT")

# The SQL equivalent of build_person_key.
_PERSON_KEY = func.concat(
    func.to_char(Person.date_of_birth, "YYYY-MM-DD"),
    func.replace(func.fold_text(Person.first_name), " ", ""),
)


def _match_keys(expression: ColumnElement[str], keys: Iterable[str]) -> ColumnElement[bool]:
    return expression.in_(select(func.unnest(literal(list(set(keys)), ARRAY(Text)))))


def _match_numbers(
    column: InstrumentedAttribute[str], numbers: Iterable[str]
) -> ColumnElement[bool]:
    """Return the SQL condition that `column` equals one of `numbers` after normalize_number."""
    keys = map(normalize_number, filter(None, numbers))
    return _match_keys(func.ltrim(func.upper(column), "0"), keys)


class RecordIndex(Generic[RecordT]):
    """Finds a record by its exact label, or else by its normalized label."""

    def __init__(self, records: dict[str, RecordT], normalize: Callable[[str], str]) -> None:
        self.records = records
        self._normalize = normalize
        self._records_by_key: dict[str, list[RecordT]] = defaultdict(list)
        for label, record in records.items():
            self._records_by_key[normalize(label)].append(record)

    def find_record(self, label: str) -> RecordT | None:
        if label in self.records:
            return self.records[label]
        matches = self._records_by_key.get(self._normalize(label), [])
        if len(matches) > 1:
            raise InvalidCellError(
                f"{quote_value(label)} matches several records. "
                "Write it exactly as the back office shows it."
            )
        return matches[0] if matches else None


@dataclass(frozen=True, kw_only=True)
class StoredRecords:
    # Only the branches that the import may change.
    branches: RecordIndex[Branch]
    membership_types: RecordIndex[MembershipType]
    households: RecordIndex[Household]
    households_by_id: dict[UUID, Household]
    # These three include removed persons.
    persons: RecordIndex[Person]
    persons_by_household_id: dict[UUID, list[Person]]
    person_index: PersonIndex
    # Every stored number with GENERATED_PREFIX. Planning adds the numbers that it generates.
    generated_numbers: set[str]

    def has_branch(self, branch_id: UUID) -> bool:
        return any(branch.id == branch_id for branch in self.branches.records.values())


async def load_stored_records(
    session: AsyncSession,
    rows: list[MemberRow],
    *,
    branch_ids: Collection[UUID] | None,
    lock: bool,
) -> StoredRecords:
    select_branches = select(Branch).order_by(Branch.name)
    if branch_ids is not None:
        select_branches = select_branches.where(Branch.id.in_(branch_ids))
    branches = await session.scalars(select_branches)
    membership_types = await session.scalars(select(MembershipType).order_by(MembershipType.name))

    person_keys = (build_person_key(item) for row in rows for item in row.list_name_variants())
    household_ids = union(
        select(Household.id)
        .where(_match_numbers(Household.number, (row.household_number for row in rows)))
        .correlate(None),
        select(Person.household_id).where(
            _match_numbers(Person.member_number, (row.member_number for row in rows))
        ),
        select(Person.household_id).where(_match_keys(_PERSON_KEY, person_keys)),
    )
    select_households = (
        select(Household).where(Household.id.in_(household_ids)).order_by(Household.id)
    )
    if lock:
        select_households = select_households.with_for_update(key_share=True)
    households = (await session.scalars(select_households)).all()
    persons = list(
        await session.scalars(
            select(Person).where(match_any_id(Person.household_id, "household_ids")),
            {"household_ids": [household.id for household in households]},
        )
    )
    generated_numbers = await session.scalars(
        union(
            select(Person.member_number).where(Person.member_number.startswith(GENERATED_PREFIX)),
            select(Household.number).where(Household.number.startswith(GENERATED_PREFIX)),
        )
    )
    persons_by_household_id = defaultdict(list)
    for person in persons:
        persons_by_household_id[person.household_id].append(person)

    return StoredRecords(
        branches=RecordIndex({branch.name: branch for branch in branches}, normalize_label),
        membership_types=RecordIndex(
            {membership.name: membership for membership in membership_types}, normalize_label
        ),
        households=RecordIndex(
            {household.number: household for household in households}, normalize_number
        ),
        persons=RecordIndex({person.member_number: person for person in persons}, normalize_number),
        persons_by_household_id=persons_by_household_id,
        person_index=PersonIndex(persons),
        households_by_id={household.id: household for household in households},
        generated_numbers=set(generated_numbers),
    )
