from fieldhouse.core.clock import get_current_date

# UTC-12, the last zone in which a month ends, so that no card is refused early.
_EXPIRY_TIMEZONE = "Etc/GMT+12"


def is_card_expired(exp_year: int, exp_month: int) -> bool:
    today = get_current_date(_EXPIRY_TIMEZONE)
    return (exp_year, exp_month) < (today.year, today.month)
