from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fieldhouse.core.json_views import build_json_object
from fieldhouse.tickets.models import Ticket


@dataclass(frozen=True)
class TicketView:
    id: UUID
    person_id: UUID
    code: str
    scanned_at: datetime | None


TICKET_JSON = build_json_object(TicketView, Ticket)
