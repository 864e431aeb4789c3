"""Standing requests to book one weekday of a class series."""
