from fieldhouse.core.schemas import ResponseModel


class StatementSummary(ResponseModel):
    year: int
    total_cents: int
    currency: str
    child_names: list[str]


class DocumentMailResponse(ResponseModel):
    email: str
