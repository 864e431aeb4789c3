"""Detection of the rows that would add a person whom a deletion request erased."""

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.member_import.identification import has_stored_person
from fieldhouse.member_import.rows import MemberRow
from fieldhouse.member_import.stored_records import StoredRecords
from fieldhouse.privacy.erasure_digests import calculate_digests
from fieldhouse.privacy.models import ErasureDigest


async def find_erased_rows(
    session: AsyncSession, rows: list[MemberRow], stored: StoredRecords, secret_key: SecretStr
) -> set[MemberRow]:
    """A person whom the desk has added again is stored, so their row is not returned."""
    digests = set(await session.scalars(select(ErasureDigest.digest)))
    if not digests:
        return set()
    return {
        row
        for row in rows
        if digests & calculate_digests(row.details, row.member_number, secret_key)
        and not has_stored_person(row, stored)
    }
