from pkgutil import resolve_name

from fieldhouse.billing.gateway import PROTOCOL_VERSION, PaymentGateway


def load_payment_gateway(import_path: str | None) -> PaymentGateway | None:
    """Call the class or factory at `import_path` (`module:name`), or exit when it is invalid."""
    if import_path is None:
        return None
    try:
        create_gateway = resolve_name(import_path)
    except (ImportError, AttributeError, ValueError) as error:
        raise SystemExit(f"PAYMENT_GATEWAY: cannot import {import_path!r}: {error}") from None
    gateway = create_gateway() if callable(create_gateway) else None
    # Version 1 had no protocol_version attribute.
    version = getattr(gateway, "protocol_version", 1)
    if hasattr(gateway, "charge_card") and version != PROTOCOL_VERSION:
        raise SystemExit(
            f"PAYMENT_GATEWAY: {import_path!r} has protocol_version {version!r}, expected "
            f"{PROTOCOL_VERSION}. CHANGELOG.md lists the changes that the adapter needs."
        )
    if not isinstance(gateway, PaymentGateway):
        raise SystemExit(f"PAYMENT_GATEWAY: {import_path!r} does not create a PaymentGateway")
    return gateway
