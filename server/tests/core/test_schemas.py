import pytest
from pydantic import TypeAdapter, ValidationError

from fieldhouse.core.schemas import BoundedDate, Name


@pytest.mark.parametrize("value", ["a\x00b", "a\ud800b", "   ", "x" * 101], ids=ascii)
def test_name_rejects_unstorable_text(value):
    with pytest.raises(ValidationError):
        TypeAdapter(Name).validate_python(value)


@pytest.mark.parametrize("value", ["0001-01-01", "9999-12-31"])
def test_bounded_date_rejects_extreme_years(value):
    with pytest.raises(ValidationError):
        TypeAdapter(BoundedDate).validate_python(value)
