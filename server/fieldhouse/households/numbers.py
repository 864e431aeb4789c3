"""The format of member and household numbers, and numbers for records that arrive without one."""

import re
import secrets

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.households.models import Household, Person

MAX_NUMBER_LENGTH = 30
NUMBER_FORMAT_MESSAGE = f"Use up to {MAX_NUMBER_LENGTH} digits, letters from A to Z and hyphens."


def is_valid_number(number: str) -> bool:
    """A barcode encodes only ASCII, and look-up fields use parentheses as delimiters."""
    return len(number) <= MAX_NUMBER_LENGTH and bool(re.fullmatch(r"\w[\w ./-]*", number, re.ASCII))


def normalize_number(number: str) -> str:
    """Return the key of a member or household number. Spreadsheets drop leading zeros."""
    return number.upper().lstrip("0")


async def _generate_unused_number(
    session: AsyncSession, column: InstrumentedAttribute[str], *, prefix: str, digit_count: int
) -> str:
    # The number is random, because sequential ones would collide with those of a later import.
    min_value = 10 ** (digit_count - 1)
    while True:
        number = f"{prefix}{min_value + secrets.randbelow(9 * min_value)}"
        if not await session.scalar(select(exists().where(column == number))):
            return number


async def generate_member_number(session: AsyncSession) -> str:
    return await _generate_unused_number(session, Person.member_number, prefix="", digit_count=10)


async def generate_household_number(session: AsyncSession) -> str:
    return await _generate_unused_number(session, Household.number, prefix="H-", digit_count=8)
