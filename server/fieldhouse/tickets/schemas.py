from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field, StringConstraints

from fieldhouse.catalog.models import Category
from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import RequestModel, ResponseModel, SearchText, Text
from fieldhouse.tickets.scanning import ScanOutcome
from fieldhouse.visits.schemas import CheckInResponse

# The capacity of the largest QR code, so that any code the camera reads gets an outcome.
MAX_CODE_LENGTH = 7089


class ScanInput(RequestModel):
    code: Annotated[Text, StringConstraints(max_length=MAX_CODE_LENGTH)]


class ScannerTicketQuery(PageQuery):
    search: SearchText = ""


class ScannerEventResponse(ResponseModel):
    id: UUID
    title: str
    category: Category
    room: str | None
    starts_at: datetime
    ends_at: datetime
    timezone: str
    ticket_count: int
    admitted_count: int


class ScannerTicket(ResponseModel):
    id: UUID
    code: str
    holder_name: str
    scanned_at: datetime | None


class ScannedTicket(ResponseModel):
    holder_name: str
    event_title: str
    event_starts_at: datetime
    branch_name: str
    timezone: str


class PreviousScan(ResponseModel):
    scanned_at: datetime
    scanned_by_name: str | None = Field(
        None, validation_alias=AliasPath("scanned_by_user", "person", "full_name")
    )


class ScanResponse(ResponseModel):
    outcome: ScanOutcome
    # Null when the outcome is unknown_code or member_card.
    ticket: ScannedTicket | None = None
    # Set when the outcome is already_scanned.
    previous_scan: PreviousScan | None = None
    # Set when the outcome is member_card.
    check_in: CheckInResponse | None = None
