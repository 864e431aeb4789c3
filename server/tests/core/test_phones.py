import pytest

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.phones import normalize_phone


@pytest.mark.parametrize(
    ("phone", "timezone", "expected"),
    [
        ("3125550142", "America/Chicago", "(312) 555-0142"),
        ("+1 312.555.0142", "America/Chicago", "(312) 555-0142"),
        ("312-555-0142 x12", "America/Chicago", "(312) 555-0142 ext. 12"),
        ("3175550142", "America/Indiana/Indianapolis", "(317) 555-0142"),
        ("+442079460958", "America/Chicago", "+44 20 7946 0958"),
        ("02079460958", "Europe/London", "020 7946 0958"),
    ],
)
def test_normalize_phone_formats_for_the_branch_country(phone, timezone, expected):
    assert normalize_phone(phone, timezone=timezone) == expected


@pytest.mark.parametrize("phone", ["555-0142", "ask Dana", "312555014299"])
def test_normalize_phone_rejects_an_impossible_number(phone):
    with pytest.raises(InvalidInputError):
        normalize_phone(phone, timezone="America/Chicago")


@pytest.mark.parametrize(("timezone", "expected"), [("America/Mexico_City", "MX"), ("UTC", None)])
async def test_profile_has_the_phone_region_of_the_branch(client, branch, timezone, expected):
    branch.timezone = timezone

    assert (await client.get("/me")).json()["phoneRegion"] == expected
