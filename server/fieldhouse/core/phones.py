import re

import phonenumbers
from babel.core import get_global
from phonenumbers import PhoneNumberFormat, ValidationResult

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


def get_phone_region(timezone: str) -> str | None:
    """Return the ISO 3166 code of the country of `timezone`, or None for a zone such as UTC."""
    canonical_timezone = get_global("zone_aliases").get(timezone, timezone)
    region = get_global("zone_territories").get(canonical_timezone)
    return region if region in phonenumbers.SUPPORTED_REGIONS else None


def normalize_phone(phone: str, *, timezone: str) -> str:
    """Return `phone` as it is written in the country of `timezone`, or raise InvalidInputError."""
    invalid_phone_error = InvalidInputError(
        {"phone": _("Enter a full phone number, with its area code.")}
    )
    region = get_phone_region(timezone)
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException:
        raise invalid_phone_error from None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    if region and number.country_code == phonenumbers.country_code_for_region(region):
        return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)


def find_national_digits(text: str) -> str | None:
    """Return the digits after the calling code, if `text` is a phone number that has one."""
    if not re.fullmatch(r"\W*(\d\W*){8,15}", text):
        return None
    try:
        number = phonenumbers.parse("+" + phonenumbers.normalize_digits_only(text))
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.national_significant_number(number)
