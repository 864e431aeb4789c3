"""Keyed digests by which a member import recognizes an erased person."""

import hmac
from collections.abc import Iterable

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.text import build_text_key
from fieldhouse.households.members import PersonDetails
from fieldhouse.households.models import Person
from fieldhouse.households.numbers import normalize_number
from fieldhouse.privacy.models import ErasureDigest


def calculate_digests(
    person: Person | PersonDetails, member_number: str, secret_key: SecretStr
) -> set[bytes]:
    """Return an HMAC of the name, and one of `member_number` unless it is empty.

    Both include the date of birth, so that neither a namesake nor a reassigned number matches.
    """
    identifiers = [f"name:{build_text_key(person.first_name + person.last_name)}"]
    if member_number:
        identifiers.append(f"number:{normalize_number(member_number)}")
    key = secret_key.get_secret_value().encode()
    return {
        hmac.digest(key, f"erasure:{person.date_of_birth}:{identifier}".encode(), "sha256")
        for identifier in identifiers
    }


async def store_digests(
    session: AsyncSession, persons: Iterable[Person], secret_key: SecretStr
) -> None:
    rows = [
        {"digest": digest}
        for person in persons
        for digest in calculate_digests(person, person.member_number, secret_key)
    ]
    await session.execute(insert(ErasureDigest).on_conflict_do_nothing(), rows)
