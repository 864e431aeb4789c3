"""The people whom an incident involves, and the names that a guardian's summary must not hold."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _, use_language
from fieldhouse.core.text import fold_text
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Person
from fieldhouse.incidents.models import Incident, IncidentPerson

_WORD = re.compile(r"[^\W\d_][\w\u0300-\u036f]+")
_LIST_SEPARATOR = re.compile(r"[,;:()/&\n]|\s(?:and|y)\s")


@dataclass(frozen=True)
class OtherNames:
    """Folded words of the names of everyone but one child."""

    involved_words: set[str]
    # A name can be an ordinary word, so that of a bystander does not match in lower case.
    roster_words: set[str]

    def find_in(self, text: str) -> str | None:
        return next(filter(self._is_name, _WORD.findall(text)), None)

    def redact_text(self, text: str, replacement: str) -> str:
        """Replace each whole name with `replacement`, capitalized at the start of a sentence."""
        text = _WORD.sub(lambda word: replacement if self._is_name(word[0]) else word[0], text)
        pattern = re.escape(replacement)
        text = re.sub(rf"{pattern}(?:[ -]{pattern})+", replacement, text)
        return re.sub(rf"(?:^|(?<=[.!?]\s)){pattern}", replacement.capitalize(), text)

    def _is_name(self, word: str) -> bool:
        key = fold_text(word)
        return key in self.involved_words or (key in self.roster_words and not word.islower())


@dataclass(frozen=True)
class Involvement:
    incident: Incident
    persons: list[Person]
    roster: list[Person]

    def is_child(self, person: Person) -> bool:
        day = get_local_date(self.incident.occurred_at, self.incident.branch.timezone)
        return person.removed_at is None and is_minor(person.date_of_birth, day)

    def draft_summary(self, person: Person) -> str | None:
        """Return the description without other people's names, or None for an adult."""
        if not self.is_child(person):
            return None
        with use_language(self.incident.reporter.language):
            replacement = str(_("another participant"))
        return self.get_other_names(person).redact_text(self.incident.description, replacement)

    def get_other_names(self, child: Person) -> OtherNames:
        typed_names = [
            item
            for item in _LIST_SEPARATOR.split(self.incident.people_involved)
            if not any(word.islower() for word in _WORD.findall(item))
        ]
        typed_words = _fold_words(typed_names) - _fold_words([str(self.incident.reporter.person)])
        linked_words = _fold_words([person.full_name for person in self.persons])
        own_words = _fold_words([child.full_name])
        return OtherNames(
            involved_words=(linked_words | typed_words) - own_words,
            roster_words=_fold_words([person.full_name for person in self.roster]) - own_words,
        )


async def load_involvement(session: AsyncSession, incident: Incident) -> Involvement:
    """`incident` must have its branch and its reporter's person loaded."""
    persons = await session.scalars(
        select(Person)
        .join(IncidentPerson)
        .where(IncidentPerson.incident_id == incident.id)
        .order_by(Person.first_name, Person.last_name, Person.id)
    )
    return Involvement(incident, list(persons), await _list_roster(session, incident))


async def link_persons(
    session: AsyncSession, incident: Incident, person_ids: Collection[UUID]
) -> None:
    """Add people from the roster of the incident's occurrence. One who is linked stays so."""
    if not person_ids:
        return
    if not {person.id for person in await _list_roster(session, incident)}.issuperset(person_ids):
        raise InvalidInputError({"personIds": _("Choose people from the session's roster.")})
    rows = [{"incident_id": incident.id, "person_id": person_id} for person_id in person_ids]
    await session.execute(insert(IncidentPerson).values(rows).on_conflict_do_nothing())


async def _list_roster(session: AsyncSession, incident: Incident) -> list[Person]:
    if incident.occurrence_id is None:
        return []
    entries = await list_roster_entries(session, [incident.occurrence_id], include_unlisted=True)
    return [entry.person for entry in entries]


def _fold_words(names: Collection[str]) -> set[str]:
    return {fold_text(word) for name in names for word in _WORD.findall(name)}
