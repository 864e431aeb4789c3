"""FastAPI dependencies that read a request's Idempotency-Key and compute its fingerprint."""

import hmac
from typing import Annotated
from uuid import uuid4

from fastapi import Depends, Header, Request

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import CurrentSettings
from fieldhouse.idempotency.keys import IdempotentWrite

KEY_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"

_KEY_HEADER = Header(alias="Idempotency-Key", pattern=KEY_PATTERN)


async def build_write(
    request: Request,
    principal: CurrentPrincipal,
    settings: CurrentSettings,
    key: Annotated[str, _KEY_HEADER],
) -> IdempotentWrite:
    """The fingerprint covers the whole body, so a route that receives card data must not use it."""
    content = f"{request.url.path}?{request.url.query}\n".encode() + await request.body()
    # An HMAC, because a plain digest would let a reader of the table confirm a guessed body.
    fingerprint = hmac.digest(settings.secret_key.get_secret_value().encode(), content, "sha256")
    return IdempotentWrite(
        user_id=principal.user_id,
        key=key,
        operation=request.scope["route"].name,
        fingerprint=fingerprint.hex(),
    )


async def build_write_with_optional_key(
    request: Request,
    principal: CurrentPrincipal,
    settings: CurrentSettings,
    key: Annotated[str | None, _KEY_HEADER] = None,
) -> IdempotentWrite:
    return await build_write(request, principal, settings, key or str(uuid4()))


CurrentWrite = Annotated[IdempotentWrite, Depends(build_write)]
# For a route that a client may also call without the header.
OptionalKeyWrite = Annotated[IdempotentWrite, Depends(build_write_with_optional_key)]
