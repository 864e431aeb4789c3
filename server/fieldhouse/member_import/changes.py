"""The changes that importing a file makes. A preview shows them, and an import writes them."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

from fieldhouse.member_import.rows import MemberRow


class Outcome(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    # The person was removed from the household or erased, and stays so.
    SKIPPED = "skipped"


@dataclass(frozen=True, kw_only=True)
class HouseholdChange:
    id: UUID
    is_new: bool
    # By attribute name. For a stored record, only the values that differ.
    values: dict[str, Any]
    # Set when the import adds the household's head.
    new_head_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class PersonChange:
    id: UUID
    row: MemberRow
    outcome: Outcome
    # By attribute name. For a stored record, only the values that differ.
    values: dict[str, Any] = field(default_factory=dict)
    # The attributes of a stored person, and of their household, that the import overwrites.
    changed_attributes: tuple[str, ...] = ()
    # The stored address, if the import overwrites it.
    replaced_email: str | None = None
    # If True, the row is SKIPPED and `id` refers to no record.
    is_erased: bool = False

    def describe_outcome(self) -> str:
        if self.outcome == Outcome.SKIPPED:
            return "erased by a deletion request" if self.is_erased else "removed earlier"
        names = (name.removesuffix("_id").replace("_", " ") for name in self.changed_attributes)
        return ", ".join("household number" if name == "number" else name for name in names)


@dataclass(frozen=True)
class ImportPlan:
    households: list[HouseholdChange]
    # One for each row, in the file's order.
    persons: list[PersonChange]

    def count_outcomes(self) -> dict[str, int]:
        counts = Counter(change.outcome for change in self.persons)
        return {outcome.value: counts[outcome] for outcome in Outcome}

    def count_choices(self) -> dict[str, int]:
        return dict(Counter(choice for change in self.persons for choice in change.row.choices))
