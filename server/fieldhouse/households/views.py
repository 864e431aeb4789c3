from dataclasses import dataclass
from datetime import date
from uuid import UUID

from fieldhouse.core.json_views import build_json_object
from fieldhouse.households.models import Person


@dataclass(frozen=True)
class PersonView:
    id: UUID
    first_name: str
    last_name: str
    color_index: int
    date_of_birth: date


AnyPerson = Person | PersonView

PERSON_JSON = build_json_object(PersonView, Person)
