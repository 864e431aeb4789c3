"""Password hashing, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from unicodedata import normalize

from passlib.context import CryptContext

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# Plain bcrypt ignores everything after the first 72 bytes.
PASSWORD_CONTEXT = CryptContext(["bcrypt_sha256"], bcrypt_sha256__default_rounds=11)

# A dedicated, small pool: a burst of sign-ins queues here and leaves CPU time and the default
# thread pool to other requests.
_executor = ThreadPoolExecutor(max(1, (os.cpu_count() or 1) // 2), thread_name_prefix="passwords")


async def hash_password(password: str) -> str:
    """Return the hash of a new password, or raise InvalidInputError for its length."""
    if len(password) < MIN_PASSWORD_LENGTH:
        message = _("Use at least {limit} characters.", limit=MIN_PASSWORD_LENGTH)
        raise InvalidInputError({"password": message})
    if len(password) > MAX_PASSWORD_LENGTH:
        message = _("Use {limit} characters or fewer.", limit=MAX_PASSWORD_LENGTH)
        raise InvalidInputError({"password": message})
    return await asyncio.get_running_loop().run_in_executor(
        _executor, PASSWORD_CONTEXT.hash, normalize("NFC", password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. For a `password_hash` of None, passlib spends the same time and fails."""
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, PASSWORD_CONTEXT.verify, normalize("NFC", password), password_hash
    )
