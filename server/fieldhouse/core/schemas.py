"""Base classes and field types for request and response bodies."""

from datetime import date
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from fieldhouse.core.i18n import LazyText, _

MIN_YEAR = 1900
MAX_YEAR = 2100
MAX_NAME_LENGTH = 100
MAX_VERSION = 2**31 - 1

DateT = TypeVar("DateT", bound=date)


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator; `message` is shown under the field."""

    def __init__(self, message: LazyText) -> None:
        super().__init__(str(message))
        self.message = message


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise InvalidValueError(
            _("Enter a year from {first} to {last}.", first=MIN_YEAR, last=MAX_YEAR)
        )
    return value


# Every string input builds on Text: PostgreSQL stores neither NUL nor a lone surrogate, and a
# constrained Pydantic string rejects the latter.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Phone = Annotated[Text, StringConstraints(min_length=1, max_length=40)]
SearchText = Annotated[Text, StringConstraints(max_length=100)]

# The year is bounded so that date arithmetic on an input cannot overflow.
BoundedDate = Annotated[date, AfterValidator(validate_year)]
BoundedDatetime = Annotated[AwareDatetime, AfterValidator(validate_year)]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class RequestModel(ApiModel):
    model_config = ConfigDict(hide_input_in_errors=True)


class EditRequest(RequestModel):
    # The record's `version` when the client read it. Without it, the edit is unconditional.
    version: int | None = Field(None, ge=0, le=MAX_VERSION)


class ResponseModel(ApiModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
