"""Conversion of a libpq connection URL for the two drivers, psycopg and asyncpg."""

import re
import ssl
from functools import cache
from typing import Any
from urllib.parse import quote, urlencode

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import URL

# asyncpg reads these from a DSN, or passes them to the server as libpq does.
_SHARED_OPTIONS = frozenset(
    {
        *("host", "port", "dbname", "user", "password", "passfile", "service"),
        *("sslmode", "sslrootcert", "sslcert", "sslkey", "sslpassword", "sslcrl", "sslnegotiation"),
        *("ssl_min_protocol_version", "ssl_max_protocol_version", "krbsrvname", "gsslib"),
        *("target_session_attrs", "application_name", "options"),
    }
)
_CONVERTED_OPTIONS = frozenset({"connect_timeout", "channel_binding"})
# asyncpg lacks these, and a connection is as secure without them.
_TUNING_OPTIONS = frozenset(
    {
        *("keepalives", "keepalives_idle", "keepalives_interval", "keepalives_count"),
        *("tcp_user_timeout", "load_balance_hosts", "fallback_application_name"),
        *("client_encoding", "sslcompression", "sslsni", "gssencmode"),
    }
)


def parse_database_url(database_url: str) -> dict[str, str]:
    """Return libpq's options. The ValueError for an invalid URL does not quote its password."""
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql://")
    # Unlike libpq, accept a password with an unescaped @ or space.
    escaped_url = re.sub(
        r"(?<=://)[^/?]*(?=@)", lambda match: quote(match[0], safe=":%"), database_url, count=1
    )
    try:
        options = {name: str(value) for name, value in conninfo_to_dict(escaped_url).items()}
    except ProgrammingError as error:
        unknown_option = re.search(r'invalid URI query parameter: "(\w+)"', str(error))
        if unknown_option:
            raise ValueError(f"{unknown_option[1]} is not a libpq option") from None
        raise ValueError("is malformed; percent-encode special characters") from None

    unsupported_names = options.keys() - _SHARED_OPTIONS - _CONVERTED_OPTIONS - _TUNING_OPTIONS
    if options.get("gssencmode") == "require":
        unsupported_names.add("gssencmode=require")
    if unsupported_names:
        raise ValueError(f"has unsupported options: {', '.join(sorted(unsupported_names))}")
    if not re.fullmatch(r"[\d,]*", options.get("port", "")):
        raise ValueError("has an invalid port; percent-encode a / or ? in the password")
    if not options.get("connect_timeout", "0").isdigit():
        raise ValueError("connect_timeout must be a number of seconds")
    return options


def build_psycopg_url(database_url: str) -> URL:
    options = parse_database_url(database_url)
    return URL.create(
        "postgresql+psycopg",
        username=options.pop("user", None),
        password=options.pop("password", None),
        database=options.pop("dbname", None),
        query=options,
    )


def build_asyncpg_arguments(database_url: str) -> dict[str, Any]:
    """Return the keyword arguments of `asyncpg.connect`."""
    options = parse_database_url(database_url)
    arguments: dict[str, Any] = {}
    if timeout_seconds := int(options.get("connect_timeout", 0)):
        arguments["timeout"] = timeout_seconds
    if options.get("channel_binding") == "require":
        # asyncpg has no channel binding. Verifying the certificate prevents the same interception.
        options["sslmode"] = "verify-full"
        options.setdefault("sslrootcert", "system")
    if options.get("sslrootcert") == "system":
        arguments["ssl"] = _create_system_tls_context(
            options.get("sslcert"), options.get("sslkey"), options.get("sslpassword")
        )
    query = urlencode({name: options[name] for name in options if name in _SHARED_OPTIONS})
    return arguments | {"dsn": f"postgresql://?{query}"}


@cache
def _create_system_tls_context(
    certificate_path: str | None, key_path: str | None, key_password: str | None
) -> ssl.SSLContext:
    context = ssl.create_default_context()
    if certificate_path:
        context.load_cert_chain(certificate_path, key_path, key_password)
    return context
