from datetime import date

ADULT_AGE = 18


def calculate_age(date_of_birth: date, on_date: date) -> int:
    """Return the age in completed years. In a common year, 29 February is treated as 1 March."""
    is_before_birthday = (on_date.month, on_date.day) < (date_of_birth.month, date_of_birth.day)
    return on_date.year - date_of_birth.year - int(is_before_birthday)


def is_minor(date_of_birth: date, on_date: date) -> bool:
    return calculate_age(date_of_birth, on_date) < ADULT_AGE


def calculate_age_in_months(date_of_birth: date, on_date: date) -> int:
    """Return the age in completed months. Divided by 12, it equals `calculate_age`."""
    month_count = (on_date.year - date_of_birth.year) * 12 + on_date.month - date_of_birth.month
    return month_count - int(on_date.day < date_of_birth.day)
