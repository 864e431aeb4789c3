import phonenumbers
from babel.core import get_global
from phonenumbers import PhoneNumberFormat, ValidationResult

from fieldhouse.errors import InvalidInputError
from fieldhouse.i18n import _


def _get_region(timezone: str) -> str | None:
    canonical_timezone = get_global("zone_aliases").get(timezone, timezone)
    return get_global("zone_territories").get(canonical_timezone)


def normalize_phone(phone: str, *, timezone: str) -> str:
    """Return `phone` as it is written in the country of `timezone`, or raise InvalidInputError."""
    invalid_phone_error = InvalidInputError(
        {"phone": _("Enter a full phone number, with its area code.")}
    )
    region = _get_region(timezone)
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException:
        raise invalid_phone_error from None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    if region and number.country_code == phonenumbers.country_code_for_region(region):
        return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
