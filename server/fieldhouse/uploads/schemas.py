from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator

from fieldhouse.core.schemas import ResponseModel
from fieldhouse.uploads.models import MediaType


def _get_last_path_segment(url: object) -> object:
    return url.rpartition("/")[2] if isinstance(url, str) else url


# A file URL in a request, parsed to the id of its upload. Every file URL ends with that id: the
# one that POST /uploads returns, and the one at which a record serves the file.
UploadIdFromUrl = Annotated[
    UUID, BeforeValidator(_get_last_path_segment, json_schema_input_type=str)
]

# The `responses` argument of a route that returns serve_upload(...).
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type.value: {} for media_type in MediaType}}
}


class UploadResponse(ResponseModel):
    # Identifies the file in a later request. Only the record that holds the file serves it.
    url: str
