from uuid import UUID

from fieldhouse.schemas import ResponseModel


class PersonSummary(ResponseModel):
    id: UUID
    first_name: str
    last_name: str
    color_index: int
